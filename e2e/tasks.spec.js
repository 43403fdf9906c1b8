const { test, expect, addMember, createOrganization, createRecord } = require('./support/fixtures');

// The phone's clock is set in the past, so that the server, on the real clock, clamps nothing.
const TUESDAY = '2026-03-03T09:00:00-06:00';
const THURSDAY = '2026-03-05T09:00:00-06:00';

async function setClock(phone, instant) {
  await phone.page.clock.setFixedTime(instant);
  await phone.page.reload();
  await phone.openTab('Tasks');
}

async function arrangeChecklistTask() {
  const { site, admin } = await createOrganization();
  const worker = await addMember(admin, { displayName: 'Lee Chen' });
  await createRecord(admin, 'safetyTask', {
    siteId: site.id,
    title: 'First aid kits',
    type: 'checklist',
    checklistItems: ['Kit is stocked'],
    assigneeId: worker.id,
    weekday: 3,
    weekStart: '2026-03-02',
  });
  return { admin, worker };
}

test('acceptance check 10: a repeating Wednesday task appears next week and is overdue on Thursday', async ({
  openPhone,
}) => {
  const { admin } = await createOrganization();
  const supervisor = await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' });
  const phone = await openPhone({ member: supervisor });
  await setClock(phone, TUESDAY);

  await phone.press('Add task');
  await phone.fill('Title', 'Loading dock walk');
  await phone.press('Observation', 'radio');
  await phone.press('Wednesday', 'radio');
  await phone.press('Repeat weekly', 'switch');
  await phone.expectAccessible();
  await phone.press('Save task');
  await phone.press('Next week');

  await expect(phone.getByText('Mar 9 – 15')).toBeVisible();
  await expect(phone.getByRole('heading', 'Wednesday')).toBeVisible();
  await expect(phone.getByRole('button', /Loading dock walk.*Pending/)).toBeVisible();

  await setClock(phone, THURSDAY);

  await expect(phone.getByRole('button', /Loading dock walk.*Overdue/)).toBeVisible();
  await phone.expectAccessible();
});

test('acceptance check 12: a worker sees no Add task button', async ({ openPhone }) => {
  const { worker } = await arrangeChecklistTask();
  const phone = await openPhone({ member: worker });

  await setClock(phone, TUESDAY);

  await expect(phone.getByRole('button', /First aid kits.*Checklist/)).toBeVisible();
  await expect(phone.getByRole('button', 'Add task')).toHaveCount(0);
});

test('a worker opens a new task from the bell and completes it offline', async ({ openPhone }) => {
  const { admin, worker } = await arrangeChecklistTask();
  const phone = await openPhone({ member: worker });
  await phone.press('Notifications, 1 unread');
  await phone.expectAccessible();
  await phone.goOffline();

  await phone.press(/Task assigned to you/);
  await phone.press('Start checklist');
  await phone.press('Kit is stocked', 'checkbox');
  await phone.press('Submit checklist');
  await expect(phone.getByText('Done by Lee Chen')).toBeVisible();
  await phone.goOnline();
  await expect(phone.getByText('Not sent yet')).toHaveCount(0);

  const adminPhone = await openPhone({ member: admin });
  await setClock(adminPhone, THURSDAY);
  await expect(adminPhone.getByRole('button', /First aid kits.*Done/)).toBeVisible();
});
