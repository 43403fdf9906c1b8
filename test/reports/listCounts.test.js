import { act, screen } from '@testing-library/react-native';
import { buildIncident } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { openTab } from '../support/userActions';
import { holdNextResponse } from '../sync/support';

test.each(['HazardList', 'IncidentList', 'ObservationList'])(
  '%s shows no counts until the first pull arrives',
  async (routeName) => {
    const { phone, team, navigate } = await renderApp({ member: null });
    holdNextResponse(phone, '/sync');
    await act(() => phone.signIn(team.supervisor));

    await navigate(routeName);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/ 0$/)).not.toBeOnTheScreen();
  },
);

test('the Report tab counts open incidents and those under investigation as active', async () => {
  const team = createTeam();
  for (const status of ['open', 'investigating', 'closed']) {
    team.addRecord('incident', buildIncident(team.site, { status }));
  }
  await renderApp({ team });

  await openTab('Report');

  expect(screen.getByText('2 active')).toBeOnTheScreen();
});
