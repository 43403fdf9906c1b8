import { screen } from '@testing-library/react-native';
import { buildJha, buildStep } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';
import { buildCrew } from './support';

async function openList() {
  const team = createTeam();
  const addJha = (values, member) => team.addRecord('jha', buildJha(team.site, values), { member });
  addJha({ jobTitle: 'Job: roof', date: '2027-01-04', status: 'reviewed' }, team.supervisor);
  addJha({ jobTitle: 'Job: trench', steps: [buildStep('Dig', { text: 'Buried gas line' })] });
  addJha({
    jobTitle: 'Job: slab',
    date: '2027-01-12',
    crew: buildCrew(['Rosa Peñaloza'], START_TIME),
  });
  addJha({ jobTitle: 'Job: hatch', status: 'draft' }, team.supervisor);
  const app = await renderApp({ team });
  await app.navigate('JhaList');
}

const getTitles = () => screen.getAllByText(/^Job: /).map(({ props }) => props.children);

test('lists drafts, then submitted JHAs from the newest', async () => {
  await openList();

  expect(getTitles()).toEqual(['Job: hatch', 'Job: trench', 'Job: slab', 'Job: roof']);
});

test.each([
  ['a hazard', 'gas', 'Job: trench'],
  ['a crew name without its accent', 'penaloza', 'Job: slab'],
])('finds a JHA by %s', async (_description, query, expectedTitle) => {
  await openList();

  fill('Search', query);

  expect(getTitles()).toEqual([expectedTitle]);
});

test.each([
  ['To review 2', ['Job: slab', 'Job: trench']],
  ['Mine 2', ['Job: hatch', 'Job: roof']],
  ['Drafts 1', ['Job: hatch']],
])('filters by "%s"', async (chipLabel, expectedTitles) => {
  await openList();

  await press(chipLabel, 'radio');

  expect(getTitles().sort()).toEqual(expectedTitles);
});

test('filters by date', async () => {
  await openList();

  await press('Filters');
  await press('Last 7 days', 'radio');
  await press('Show results');

  expect(getTitles().sort()).toEqual(['Job: hatch', 'Job: slab', 'Job: trench']);
});

test('prompts for the first JHA when there is none', async () => {
  const app = await renderApp();

  await app.navigate('JhaList');

  expect(screen.getByText('No JHAs yet — plan your first job')).toBeOnTheScreen();
});
