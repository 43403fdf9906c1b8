import { buildHazard } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

/** "Close hazard" then appears where "Mark as controlled" was. */
async function markHazardControlled() {
  const app = await renderApp({ services: { doubleTapTimeoutMs: 300 } });
  const { id } = app.team.addRecord('hazard', buildHazard(app.team.site));
  await app.sync();
  await app.navigate('HazardDetail', { id });
  await press('Mark as controlled');
  return { ...app, getStatus: () => app.phone.getRecord('hazard', id).status };
}

test('the second tap of a double tap does not press the button that replaced the first', async () => {
  const app = await markHazardControlled();

  await press('Close hazard');
  await app.waitUntilIdle();

  expect(app.getStatus()).toBe('controlled');
});

test('a pinned button responds again after the double-tap timeout', async () => {
  const app = await markHazardControlled();
  await app.advanceTime(300);

  await press('Close hazard');
  await app.waitUntilIdle();

  expect(app.getStatus()).toBe('closed');
});
