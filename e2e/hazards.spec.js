const { addMember, createOrganization, createRecord, expect, test } = require('./support/fixtures');

async function reportCriticalHazard(phone) {
  await phone.openTab('Report');
  await phone.press(/^Hazard\./);
  await phone.fill('Title', 'Open floor hole');
  await phone.press('Likelihood 4, likely', 'radio');
  await phone.press('Severity 5, fatal', 'radio');
  await phone.press('Save hazard');
}

test('acceptance check 7: likelihood 4 and severity 5 show score 20 and the band Critical', async ({
  openPhone,
}) => {
  const { admin } = await createOrganization();
  const phone = await openPhone({ member: admin });

  await reportCriticalHazard(phone);

  await expect(phone.getByText('20')).toBeVisible();
  await expect(phone.getByText('Critical')).toBeVisible();
});

test('a hazard reported offline reaches a second phone’s Home', async ({ openPhone }) => {
  const { admin } = await createOrganization();
  const worker = await addMember(admin, { displayName: 'Lee Chen' });
  const workerPhone = await openPhone({ member: worker });
  await expect(workerPhone.getByRole('button', 'Why 0?')).toBeVisible();
  await workerPhone.goOffline();
  await reportCriticalHazard(workerPhone);
  await expect(workerPhone.getByText('Not sent yet')).toBeVisible();

  await workerPhone.goOnline();
  await expect(workerPhone.getByText('Not sent yet')).toBeHidden();
  const adminPhone = await openPhone({ member: admin });

  await expect(adminPhone.getByText('Critical: Open floor hole')).toBeVisible();
  await expect(adminPhone.getByRole('button', 'Why 40?')).toBeVisible();
});

test('controlling the only hazard brings the site score to 0', async ({ openPhone }) => {
  const { admin, site } = await createOrganization();
  await createRecord(admin, 'hazard', {
    siteId: site.id,
    title: 'Pit',
    likelihood: 4,
    severity: 5,
  });
  const phone = await openPhone({ member: admin });
  await phone.press('Critical: Pit');

  await phone.press('Mark as controlled');
  await phone.goBack();

  await expect(phone.getByRole('button', 'Why 0?')).toBeVisible();
});

for (const timeZone of ['Pacific/Honolulu', 'America/Chicago', 'Pacific/Auckland']) {
  test(`a hazard due on March 15 shows that date on a phone in ${timeZone}`, async ({
    openPhone,
  }) => {
    const { admin, site } = await createOrganization();
    const values = { title: 'Pit', likelihood: 4, severity: 5, dueDate: '2026-03-15' };
    await createRecord(admin, 'hazard', { ...values, siteId: site.id });
    const phone = await openPhone({ member: admin, timeZone });

    await phone.press('Critical: Pit');
    await phone.press(/^Mar 15/);

    await expect(phone.page.getByLabel('Chosen date')).toHaveValue('2026-03-15');
  });
}

test('a refused form scrolls to its first error', async ({ openPhone }) => {
  const { admin } = await createOrganization();
  const phone = await openPhone({ member: admin, width: 320, height: 568 });
  await phone.press('Report a hazard');
  await phone.fill('Control plan', 'Fit a cover');

  await phone.press('Save hazard');

  await expect(phone.getByText('Say what the hazard is')).toBeInViewport();
});

test('the hazard screens pass the accessibility check', async ({ openPhone }) => {
  const phone = await openPhone({ member: { email: 'admin@example.com' } });

  for (const buttonName of ['All open hazards', /\d+ (Critical|High|Medium) /, 'Edit hazard']) {
    await phone.getByRole('button', buttonName).first().click();
    await phone.expectAccessible();
  }
});
