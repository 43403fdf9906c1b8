const {
  addMember,
  createEmail,
  createOrganization,
  createRecord,
  expect,
  test,
} = require('./support/fixtures');
const { addVirtualAuthenticator } = require('./support/virtualAuthenticator');

async function openFromMore(phone, name) {
  await phone.openTab('More');
  await phone.press(name);
}

async function signOut(phone) {
  await openFromMore(phone, 'Sign out');
  await phone.press('Yes, sign out');
}

test('a wrong code is refused', async ({ openPhone }) => {
  const phone = await openPhone();
  // Not a test login, so the dev server checks its code, and prints the mail instead of sending it.
  await phone.signIn('noor@example.org');
  await expect(phone.getByText(/That code is wrong or has expired/)).toBeVisible();
  await phone.expectAccessible();
});

test('an invited worker joins and sees only their site', async ({ openPhone }) => {
  const { admin, site } = await createOrganization();
  const depot = await createRecord(admin, 'site', { name: 'Depot', timeZone: site.timeZone });
  const rating = { likelihood: 5, severity: 5 };
  await createRecord(admin, 'hazard', { siteId: site.id, title: 'Open shaft', ...rating });
  await createRecord(admin, 'hazard', { siteId: depot.id, title: 'Loose dock plate', ...rating });
  const email = createEmail();

  const adminPhone = await openPhone({ member: admin });
  await openFromMore(adminPhone, 'Invite a colleague');
  await adminPhone.press('Invite someone');
  await adminPhone.fill('E-mail', email);
  await adminPhone.fill('Name', 'Lee Chen');
  await adminPhone.press('Only some', 'radio');
  await adminPhone.press(/^Sites: /);
  await adminPhone.press('Depot', 'checkbox');
  await adminPhone.press('Done');
  await adminPhone.press('Send invite');
  await expect(adminPhone.getByText('Invited')).toBeVisible();

  const workerPhone = await openPhone();
  await workerPhone.signIn(email);
  await workerPhone.press('Join Ridgeline Builders');
  await workerPhone.press('Accept invite');

  await expect(workerPhone.getByText(/Loose dock plate/)).toBeVisible();
  const storedText = await workerPhone.readStorage();
  expect(storedText).toContain('Loose dock plate');
  expect(storedText).not.toContain('Open shaft');
});

test('a deactivated member is signed out and their hazard changes hands', async ({ openPhone }) => {
  const { admin, site } = await createOrganization();
  const worker = await addMember(admin, { displayName: 'Lee Chen' });
  await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' });
  const hazard = { siteId: site.id, title: 'Open shaft', likelihood: 5, severity: 5 };
  await createRecord(admin, 'hazard', { ...hazard, ownerId: worker.id });
  const workerPhone = await openPhone({ member: worker });

  const adminPhone = await openPhone({ member: admin });
  await openFromMore(adminPhone, 'Members and invites');
  await adminPhone.press(/Lee Chen/);
  await adminPhone.press('Deactivate member');
  await adminPhone.select('Who takes over', 'Sam Okafor');
  await adminPhone.press('Deactivate');
  await adminPhone.press(/Sam Okafor/);
  await adminPhone.press('Deactivate member');
  await expect(adminPhone.getByText('1 hazard')).toBeVisible();

  await workerPhone.page.reload();
  await expect(workerPhone.getByText('Your account was deactivated')).toBeVisible();
});

test('a passkey signs in until it is removed', async ({ openPhone }) => {
  const { admin } = await createOrganization();
  const phone = await openPhone();
  await addVirtualAuthenticator(phone);
  await phone.signIn(admin.email);

  await openFromMore(phone, /Alex Morgan/);
  await phone.press('Add a passkey');
  await expect(phone.getByText(/^Added /)).toBeVisible();
  await phone.goBack();
  await signOut(phone);

  await phone.press('Use a passkey');
  await openFromMore(phone, /Alex Morgan/);
  await expect(phone.getByText(/^Last used /)).toBeVisible();

  await phone.press('Remove passkey: Browser preview');
  await phone.press('Remove');
  await expect(phone.getByText('No passkeys yet')).toBeVisible();
  await phone.goBack();
  await signOut(phone);

  await phone.press('Use a passkey');
  await expect(phone.getByText(/That passkey wasn’t accepted/)).toBeVisible();
});
