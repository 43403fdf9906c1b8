const { readFileSync } = require('node:fs');
const { test, expect, createOrganization, createRecord } = require('./support/fixtures');
const { printSharedPdf, scanQrCode } = require('./support/printPdf');

const LITERAL_TEXT = '<b>=1+1</b> Peñasco';
const FIRST_LABEL_AREA = { width: 600, height: 310 };

const buildStep = (_, index) => ({
  id: `step-${index}`,
  order: index,
  description: `Lift panel ${index + 1} into place`,
  hazards: ['Fall from the open edge', 'Load swings in the wind'].map((text) => ({
    id: `${text} ${index}`,
    text,
    likelihood: (index % 5) + 1,
    severity: 4,
    controls: ['Clip on before leaving the basket', `Hold tag line ${index + 1} from the ground`],
  })),
});

test('a 30-step JHA prints offline with each step whole on one page', async ({ openPhone }) => {
  const { site, admin } = await createOrganization();
  const now = new Date().toISOString();
  await createRecord(admin, 'jha', {
    siteId: site.id,
    jobTitle: LITERAL_TEXT,
    date: now.slice(0, 10),
    status: 'submitted',
    crew: ['Lee Chen', 'Ana Ruiz'].map((name) => ({ name, signedAt: now })),
    steps: Array.from({ length: 30 }, buildStep),
  });
  const phone = await openPhone({ member: admin });
  await phone.openTab('Report');
  await phone.press(/^JHAs/);
  await phone.press(/Peñasco/);
  await phone.goOffline();

  const { text } = await printSharedPdf(phone, 'jha', () => phone.press('Share as PDF'));

  expect(text).toContain(LITERAL_TEXT);
  expect(text).toMatch(/30\. Lift panel 30 .*Crew signatures .*Ana Ruiz/);
  for (const page of text.split(/Page \d+ of \d+/)) {
    const stepCount = page.split('into place').length - 1;
    expect(page.split('Hold tag line').length - 1).toBe(2 * stepCount);
  }
});

test('a printed label scans back to its item, and the export keeps its tag', async ({
  openPhone,
}) => {
  const { site, admin } = await createOrganization();
  await createRecord(admin, 'equipment', {
    siteId: site.id,
    name: LITERAL_TEXT,
    tagCode: '000417',
  });
  await createRecord(admin, 'equipment', { siteId: site.id, name: 'Ladder', tagCode: '417' });
  const phone = await openPhone({ member: admin });
  await phone.openTab('More');

  await phone.press(/^Export records/);
  await phone.select('Records', /^Equipment/);
  await phone.expectAccessible();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.press('Export CSV'),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(`\r\n'000417,${LITERAL_TEXT},`);
  await phone.goBack();

  await phone.press(/^QR labels/);
  await phone.press('Select all');
  await phone.expectAccessible();
  const { pdf, text } = await printSharedPdf(phone, 'labels', () => phone.press(/^Make 2 labels/));
  expect(text).toContain(LITERAL_TEXT);
  await phone.goBack();

  await phone.openTab('Equipment');
  await phone.press('Scan tag');
  await phone.fill('Code in front of the camera', await scanQrCode(pdf, FIRST_LABEL_AREA));
  await phone.page.keyboard.press('Enter');
  await expect(phone.getByRole('heading', LITERAL_TEXT)).toBeVisible();
});
