import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharePdf } from '../../src/services/sharePdf';
import { signOut } from '../../src/store/sessionThunks';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Shares a PDF through the phone's own service and returns the file that the share sheet got. */
async function shareInjuryLog() {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create({ overwrite: true });
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await sharePdf({ name: 'Log', content: '<p>Rosa Peñaloza</p>' });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a shared PDF stays on the phone for the app that receives it', async () => {
  const file = await shareInjuryLog();

  expect([file.name, file.exists]).toEqual(['Log.pdf', true]);
});

test('signing out erases a shared PDF', async () => {
  const app = await renderApp({ role: 'admin' });
  const file = await shareInjuryLog();

  await app.dispatch(signOut());

  expect(file.exists).toBe(false);
});

test('deactivation erases a shared PDF', async () => {
  const team = createTeam();
  const app = await renderApp({ team, role: 'supervisor' });
  const file = await shareInjuryLog();
  await app.goOffline();

  team.updateRecord('member', app.member.id, { active: false });
  await app.goOnline();

  await screen.findByText(/deactivated/i);
  expect(file.exists).toBe(false);
});
