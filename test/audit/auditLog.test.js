import { screen } from '@testing-library/react-native';
import { START_TIME } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { openTab, press } from '../support/userActions';

const ROLE_CHANGE = {
  id: 2,
  action: 'role_changed',
  entity: 'member',
  details: { displayName: 'Lee Chen', from: 'worker', to: 'supervisor' },
};

const EXPORT = {
  id: 1,
  action: 'records_exported',
  entity: 'incident',
  details: { siteName: 'North Yard', from: '2026-12-01', to: null },
};

/** Serves `entries` one to a page. */
async function openAuditLog(entries, { isOffline = false } = {}) {
  const app = await renderApp({ role: 'admin' });
  app.team.server.setRoute('GET /audit-entries', ({ query }) => {
    const matches = entries
      .filter(({ id }) => !query.beforeId || id < query.beforeId)
      .filter(({ action }) => !query.action || action === query.action)
      .map((entry) => ({ ...entry, at: START_TIME, actorId: app.member.id }));
    return { entries: matches.slice(0, 1), hasMore: matches.length > 1 };
  });
  if (isOffline) await app.goOffline();
  await openTab('More');
  await press('Audit log');
  return app;
}

test('an entry says what changed, who changed it and when', async () => {
  await openAuditLog([ROLE_CHANGE]);

  expect(await screen.findByText('Role changed: Lee Chen')).toBeOnTheScreen();
  expect(screen.getByText('From Worker to Supervisor')).toBeOnTheScreen();
  expect(screen.getByText('Maria Santos · 9:00 AM')).toBeOnTheScreen();
});

test('older entries are added below the first page', async () => {
  await openAuditLog([ROLE_CHANGE, EXPORT]);

  await press('Show older entries');

  expect(await screen.findByText('North Yard · From Dec 1, 2026')).toBeOnTheScreen();
  expect(screen.getByText('Role changed: Lee Chen')).toBeOnTheScreen();
});

test('a filter shows one kind of entry', async () => {
  await openAuditLog([ROLE_CHANGE, EXPORT]);

  await press('Exports', 'radio');

  expect(await screen.findByText('Incident records exported')).toBeOnTheScreen();
  expect(screen.queryByText('Role changed: Lee Chen')).toBeNull();
});

test('a changed case opens with its earlier value', async () => {
  const details = {
    employeeName: 'Lee Chen',
    from: { jobTitle: 'Mason', classification: 'first_aid' },
    to: { jobTitle: 'Roofer', classification: 'first_aid' },
  };
  await openAuditLog([{ id: 1, action: 'case_saved', entity: 'injuryCase', details }]);

  await press(/^Case changed: Lee Chen/);

  expect(await screen.findByText('Before: Mason')).toBeOnTheScreen();
});

test('a deletion opens with who made it and what the record held', async () => {
  const details = {
    reason: 'Sold',
    record: { name: 'Forklift FL-02', tagCode: '000417' },
  };
  await openAuditLog([{ id: 1, action: 'record_deleted', entity: 'equipment', details }]);

  await press(/^Equipment deleted: Forklift FL-02/);

  expect(await screen.findByText('By Maria Santos · 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('000417')).toBeOnTheScreen();
});

test('a log that could not load offline loads on reconnect', async () => {
  const app = await openAuditLog([ROLE_CHANGE], { isOffline: true });
  await screen.findByText('Couldn’t load the audit log');

  await app.goOnline();

  expect(await screen.findByText('Role changed: Lee Chen')).toBeOnTheScreen();
});

test('a reclassified case names both classifications', async () => {
  const details = {
    employeeName: 'Lee Chen',
    from: { classification: 'first_aid' },
    to: { classification: 'days_away' },
  };

  await openAuditLog([{ id: 1, action: 'case_saved', entity: 'injuryCase', details }]);

  expect(await screen.findByText('From First aid to Days away')).toBeOnTheScreen();
});
