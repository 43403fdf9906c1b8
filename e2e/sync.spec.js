const {
  addMember,
  createOrganization,
  createRecord,
  expect,
  test,
  updateRecord,
} = require('./support/fixtures');

const RETRY_COUNT = 5;

/** A supervisor renames a Critical hazard with no connection, and opens the Sync screen. */
async function editHazardOffline(openPhone) {
  const { admin, site } = await createOrganization();
  const supervisor = await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' });
  const values = { siteId: site.id, title: 'Pit', likelihood: 4, severity: 5 };
  const hazard = await createRecord(admin, 'hazard', values);
  const phone = await openPhone({ member: supervisor });
  await phone.press('Critical: Pit');
  await phone.goOffline();
  await phone.press(/^Edit/);
  await phone.fill('Title', 'Pit by the gate');
  await phone.press('Save changes');
  await expect(phone.getByText('Not sent yet')).toBeVisible();
  await phone.goBack();
  await phone.press('Sync status: Offline · 1 pending');
  return { phone, admin, supervisor, hazard };
}

test('a conflict names who changed the record and keeps what the user wrote', async ({
  openPhone,
}) => {
  const { phone, admin, hazard } = await editHazardOffline(openPhone);
  await updateRecord(admin, 'hazard', hazard, { title: 'Open trench' });

  await phone.goOnline();
  await expect(phone.getByText(/^Alex Morgan changed this/)).toBeVisible();
  await phone.press('See what you wrote');

  await expect(phone.getByText('Pit by the gate')).toBeVisible();
  await expect(phone.getByText('Kept instead: Open trench')).toBeVisible();
});

test('a refused change fails with its reason, and is sent by a later retry', async ({
  openPhone,
}) => {
  const { phone, admin, supervisor } = await editHazardOffline(openPhone);
  await updateRecord(admin, 'member', supervisor, { role: 'worker' });
  await phone.goOnline();
  await expect(phone.getByText(/^Trying again/)).toBeVisible();
  for (let retry = 0; retry < RETRY_COUNT; retry += 1) await phone.press('Sync now');
  await expect(
    phone.getByText('You don’t have permission for this. Ask your admin.'),
  ).toBeVisible();
  await phone.expectAccessible();
  await updateRecord(admin, 'member', { ...supervisor, role: 'worker' }, { role: 'supervisor' });

  await phone.press('Failed, tap to retry');

  await expect(phone.getByText('Nothing waiting to send')).toBeVisible();
});
