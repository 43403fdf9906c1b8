import { act, render, screen } from '@testing-library/react-native';
import { createApp } from '../../src/createApp';
import { createPhone, waitUntilIdle } from './createPhone';
import { createTeam } from './createTeam';

// The tab navigator updates its state on a timer after it mounts, which has to happen inside act().
const TAB_TRANSITION_MS = 80;

async function mountApp(phone) {
  phone.stop();
  const App = createApp(phone.services, phone.store);
  render(<App />);
  await act(waitUntilIdle);
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

/** Opens a route directly, for a test that is not about the way there. */
function navigate(routeName, params) {
  const screens = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation);
  return act(async () => screens.at(-1).props.navigation.navigate(routeName, params));
}

/**
 * Renders the whole app against the fake server, signed in and synced.
 *
 * @param {object} [options]
 * @param {object} [options.team] From `createTeam`, to store records on the server beforehand.
 * @param {'worker' | 'supervisor' | 'admin'} [options.role]
 * @param {object | null} [options.member] Overrides `role`; null starts signed out.
 * @param {object} [options.services] Replaces fake services.
 */
export async function renderApp(options = {}) {
  const { team = createTeam(), role = 'supervisor', member = team[role], services } = options;
  const phone = createPhone(team, services);
  if (member) {
    await phone.start();
    await phone.signIn(member);
  }
  await mountApp(phone);

  return {
    team,
    member,
    phone,
    navigate,
    dispatch: (action) => act(() => phone.dispatch(action)),
    sync: () => act(phone.sync),
    goOffline: () => act(() => phone.setOnline(false)),
    goOnline: () => act(() => phone.setOnline(true)),
    advanceTime: (durationMs) => act(() => phone.advanceTime(durationMs)),
    waitUntilIdle: () => act(waitUntilIdle),

    /** Starts a new instance of the app on the same storage. */
    async restart() {
      screen.unmount();
      await mountApp(phone);
    },
  };
}
