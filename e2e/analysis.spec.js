const { createOrganization, createRecord, expect, test } = require('./support/fixtures');

async function openPredictor(openPhone) {
  const { admin } = await createOrganization();
  const phone = await openPhone({ member: admin });
  await phone.press(/^Incident probability: /);
  return phone;
}

test('acceptance check 11: a timeout shows "Prediction unavailable" and the previous snapshot', async ({
  openPhone,
}) => {
  test.slow();
  const phone = await openPredictor(openPhone);
  await phone.page.route('**/ai/predict', () => {});

  await phone.press('Predict');

  await expect(phone.getByText('Prediction unavailable')).toBeVisible({ timeout: 20_000 });
  await expect(phone.getByText('Last snapshot')).toBeVisible();
  await expect(phone.getByText('0.2')).toBeVisible();
  await phone.saveScreenshot('prediction-unavailable');
});

test('a night shift prediction names the day shift as the change that helps most', async ({
  openPhone,
}) => {
  const phone = await openPredictor(openPhone);
  await phone.select('Job type', 'Roofing');
  await phone.press('Night', 'radio');

  await phone.press('Predict');

  await expect(phone.getByText(/day shift lowers the chance by up to 23%/)).toBeVisible();
  await phone.expectAccessible();
});

test('a recurring at-risk category leads to a weekly task', async ({ openPhone }) => {
  const { admin, site } = await createOrganization();
  const observation = { siteId: site.id, kind: 'at_risk', category: 'working_at_height' };
  await createRecord(admin, 'observation', observation);
  await createRecord(admin, 'observation', observation);
  const phone = await openPhone({ member: admin });
  await phone.press(/^Insights/);
  await expect(phone.getByText('2 of 2 at-risk observations.')).toBeVisible();
  await phone.expectAccessible();

  await phone.press('Schedule a weekly check: Working at height');

  await expect(phone.getByRole('textbox', 'Title')).toHaveValue('Weekly check: Working at height');
});
