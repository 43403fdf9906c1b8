import { act, screen } from '@testing-library/react-native';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { buildJha } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';
import { createId, exhaustRetries, refuseItems } from '../sync/support';

const REFUSED_TITLE = 'Gutter repair';

async function openRefusedJha() {
  const app = await renderApp();
  refuseItems(app.team, ({ payload }) => payload?.jobTitle === REFUSED_TITLE);
  const values = buildJha(app.team.site, { jobTitle: REFUSED_TITLE });
  await app.dispatch(createRecord('jha', createId(), values));
  await act(() => exhaustRetries(app.phone));
  await app.navigate('Sync');
  await press(/^Edit/);
  await press('Job', 'tab');
  return app;
}

async function submitWithTitle(app, jobTitle) {
  fill('Job title', jobTitle);
  await press('Crew', 'tab');
  await press('Submit JHA');
  await app.waitUntilIdle();
}

test('a refused JHA is corrected and submitted with its signatures', async () => {
  const app = await openRefusedJha();

  await submitWithTitle(app, 'Gutter cleaning');

  expect(app.team.getRecords('jha')).toMatchObject([
    { jobTitle: 'Gutter cleaning', status: 'submitted', crew: [{ signedAt: expect.any(String) }] },
  ]);
});

test('correcting a refused JHA leaves nothing failed or pending', async () => {
  const app = await openRefusedJha();

  await submitWithTitle(app, 'Gutter cleaning');

  expect(app.phone.getSyncStatus()).toMatchObject({ failedCount: 0, pendingCount: 0 });
});

test('a refused JHA that is changed but not submitted again stays failed', async () => {
  const app = await openRefusedJha();
  fill('Job title', 'Gutter cleaning');

  await press('Back');
  await app.waitUntilIdle();

  expect(app.phone.getSyncStatus().failedCount).toBe(1);
});

test('an unfinished correction of a refused JHA is there when its form opens again', async () => {
  const app = await openRefusedJha();
  fill('Job title', 'Gutter cleaning');
  await press('Back');
  await app.waitUntilIdle();

  await press(/^Edit/);

  expect(screen.getByRole('heading', { name: 'Gutter cleaning' })).toBeOnTheScreen();
});
