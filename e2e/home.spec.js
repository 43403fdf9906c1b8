const {
  createEmail,
  createOrganization,
  createRecord,
  expect,
  test,
} = require('./support/fixtures');

test('acceptance check 1: a new organization’s Home shows score 0 and empty-state prompts', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn(createEmail());
  await phone.press('Create an organization');
  await phone.fill('Your name', 'Jo Petrov');
  await phone.fill('Organization name', 'Petrov Roofing');
  await phone.pickOption('Industry', 'Construction');

  await phone.press('Create organization');

  await expect(phone.getByRole('button', 'Why 0?')).toBeVisible();
  await expect(phone.getByText('No data yet')).toBeVisible();
  await expect(phone.getByText('No JHAs yet — plan your first job')).toBeVisible();
  await expect(phone.getByText('No open hazards — report one when you see it')).toBeVisible();
});

test('Home keeps the last score while offline', async ({ openPhone }) => {
  const { admin, site } = await createOrganization();
  await createRecord(admin, 'hazard', {
    siteId: site.id,
    title: 'Ice',
    likelihood: 3,
    severity: 3,
  });
  const phone = await openPhone({ member: admin });
  await expect(phone.getByRole('button', 'Why 18?')).toBeVisible();

  await phone.goOffline();

  await expect(phone.getByRole('button', 'Sync status: Offline')).toBeVisible();
  await expect(phone.getByRole('button', 'Why 18?')).toBeVisible();
  await expect(phone.getByText(/^As of /)).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`every tab passes the accessibility check in ${colorScheme}`, async ({ openPhone }) => {
    const phone = await openPhone({ member: { email: 'admin@example.com' }, colorScheme });
    await expect(phone.getByRole('button', /^Why \d+\?$/)).toBeVisible();

    for (const tabName of ['Home', 'Tasks', 'Report', 'Equipment', 'More']) {
      await phone.openTab(tabName);
      await phone.expectAccessible();
    }
  });
}
