const { addMember, createOrganization, createRecord, expect, test } = require('./support/fixtures');

const HAZARD_TITLE = 'Failed inspection: Forklift FL-02';

async function createFleet(values) {
  const { site, admin } = await createOrganization();
  await createRecord(admin, 'checklistTemplate', {
    category: 'Forklift',
    items: ['Tires', 'Brakes'],
  });
  await createRecord(admin, 'equipment', {
    siteId: site.id,
    name: 'Forklift FL-02',
    tagCode: '000417',
    category: 'Forklift',
    inspectionIntervalDays: 30,
    ...values,
  });
  return { admin, worker: await addMember(admin, { displayName: 'Lee Chen' }) };
}

async function setClock(phone, instant) {
  await phone.page.clock.setFixedTime(instant);
  await phone.page.reload();
}

async function inspectBrakes(phone, answer) {
  await phone.press('Inspect');
  await phone.press('Tires: Pass', 'radio');
  await phone.press(`Brakes: ${answer}`, 'radio');
  if (answer === 'Fail') await phone.fill('Note on Brakes', 'Pedal sinks to the floor');
  await phone.expectAccessible();
  await phone.press('Submit inspection');
}

test('acceptance check 8: one failed item takes equipment out of service and lists an open hazard', async ({
  openPhone,
}) => {
  const { admin, worker } = await createFleet();
  const phone = await openPhone({ member: worker });
  await phone.openTab('Equipment');
  await phone.press('Scan tag');
  await phone.goOffline();
  await phone.fill('Code in front of the camera', '000417');
  await phone.page.keyboard.press('Enter');

  await inspectBrakes(phone, 'Fail');

  await expect(phone.getByText('Out of service')).toBeVisible();
  await expect(phone.getByText(HAZARD_TITLE)).toBeVisible();
  await phone.goOnline();
  await expect(phone.getByText('Not sent yet')).toHaveCount(0);

  const adminPhone = await openPhone({ member: admin });
  await adminPhone.openTab('Report');
  await adminPhone.press(/^Hazards/);
  await expect(adminPhone.getByRole('radio', 'Open 1')).toBeVisible();
  await expect(adminPhone.getByText(HAZARD_TITLE)).toBeVisible();
});

test('acceptance check 9: a 30-day item is flagged Overdue 31 days after its inspection', async ({
  openPhone,
}) => {
  const { worker } = await createFleet({ lastInspectedAt: '2025-06-01T12:00:00-05:00' });
  const phone = await openPhone({ member: worker });

  await setClock(phone, '2025-07-01T23:30:00-05:00');
  await phone.openTab('Equipment');
  await expect(phone.getByText('000417 · Due today')).toBeVisible();
  await expect(phone.getByText('Overdue')).toHaveCount(0);

  await setClock(phone, '2025-07-02T00:30:00-05:00');
  await phone.openTab('Equipment');
  await expect(phone.getByText('Overdue')).toBeVisible();
  await phone.expectAccessible();
});

test('an admin returns a repaired item to service', async ({ openPhone }) => {
  const { admin } = await createFleet();
  const phone = await openPhone({ member: admin, colorScheme: 'dark' });
  await phone.openTab('Equipment');
  await phone.press(/^Forklift FL-02/);
  await inspectBrakes(phone, 'Fail');

  await inspectBrakes(phone, 'Pass');
  await phone.press('Return to service');

  await expect(phone.getByText('In service')).toBeVisible();
  await expect(phone.getByText('Not sent yet')).toHaveCount(0);
  await phone.expectAccessible();
});
