const { createEmail, expect, test } = require('./support/fixtures');

const SITE_NAMES = [
  'Peñasco Yard',
  'Harbor',
  'Mill',
  'Quarry',
  'Depot',
  'Bridge',
  'Tunnel',
  'Plant',
];

const getSiteName = (index) => SITE_NAMES[index % SITE_NAMES.length];
const buildLines = (count, buildLine) =>
  Array.from({ length: count }, (_, index) => buildLine(index));

async function importLines(phone, kind, lines, expectedCount) {
  await phone.press(kind, 'radio');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Choose a file');
  const buffer = Buffer.from(`\ufeff${lines.join('\r\n')}`);
  await (await fileChooser).setFiles({ name: 'company.csv', mimeType: 'text/csv', buffer });
  await phone.press(`Import ${expectedCount} rows`);
  await expect(phone.getByText(`${expectedCount} rows imported`)).toBeVisible();
}

test('a new organization imports 8 sites, 300 members and 900 items, and a worker sees only their site', async ({
  openPhone,
}) => {
  const emails = buildLines(300, createEmail);
  const phone = await openPhone();
  await phone.signIn(createEmail());
  await phone.press('Create an organization');
  await phone.fill('Your name', 'Maria Santos');
  await phone.fill('Organization name', 'Ridgeline Builders');
  await phone.pickOption('Industry', 'Construction');
  await phone.fill('First site', SITE_NAMES[0]);
  await phone.press('Create organization');
  await phone.openTab('More');
  await phone.press(/^Import a spreadsheet/);
  await phone.expectAccessible();

  const siteLines = SITE_NAMES.map((name) => `${name};38`);
  await importLines(phone, 'Sites', ['Site name;Workers', ...siteLines], 8);
  await phone.press('Import more');
  const memberLines = emails.map(
    (email, index) => `Person ${index},${email},${getSiteName(index)}`,
  );
  await importLines(phone, 'Members', ['Crew list', 'Name,Email,Site', ...memberLines], 300);
  await phone.press('Import more');
  const itemLines = buildLines(900, (index) => `00${index},Ladder ${index},${getSiteName(index)}`);
  await importLines(phone, 'Equipment', ['Asset tag,Description,Site', ...itemLines], 900);
  await phone.expectAccessible();
  await phone.press('Done');

  await phone.press(/^Sites/);
  await expect(phone.getByText(/^38 people/)).toHaveCount(8);
  await phone.goBack();
  await phone.press(/^(Members and invites|Invite a colleague)/);
  await expect(phone.getByRole('radio', 'Invited 300')).toBeVisible();
  await phone.goBack();
  await phone.openTab('Equipment');
  await expect(phone.getByRole('radio', 'All 900')).toBeVisible();

  const workerPhone = await openPhone();
  await workerPhone.signIn(emails[1]);
  await workerPhone.press('Join Ridgeline Builders');
  await workerPhone.press('Accept invite');
  await expect(workerPhone.getByRole('heading', 'Harbor')).toBeVisible();
  await workerPhone.openTab('Equipment');
  await expect(workerPhone.getByRole('radio', 'All 113')).toBeVisible();
  const storedText = await workerPhone.readStorage();
  expect(SITE_NAMES.filter((name) => storedText.includes(name))).toEqual(['Harbor']);
});
