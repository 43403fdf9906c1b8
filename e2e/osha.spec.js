const { createOrganization, createRecord, expect, test } = require('./support/fixtures');
const { printSharedPdf } = require('./support/printPdf');

const LITERAL_TEXT = '<b> =1+1 Peñasco';

async function turnOnRecordkeeping(phone) {
  await phone.openTab('More');
  await phone.press(/^OSHA log/);
  await phone.press('Set up OSHA records');
  await phone.fill('Address', '1400 Foundry Road, Joliet, IL 60431');
  await phone.fill('Industry description', LITERAL_TEXT);
  await phone.fill('NAICS code', '236220');
  await phone.press('Save settings');
}

async function addCaseWithStitches(phone) {
  await phone.press(/^1 injury to classify/);
  await phone.press('Add a case');
  await phone.fill('Job title', 'Mason');
  await phone.fill('Where it happened', 'Loading dock');
  for (const answer of await phone.getByRole('radio', 'Yes').all()) await answer.click();
  await phone.press(/^Care given or advised/);
  await phone.press('Stitches, staples or surgical glue', 'checkbox');
  await phone.press('Done');
  await phone.expectAccessible();
  await phone.press('Save case');
}

test('an injury goes from its incident to forms 300 and 300A and the audit log', async ({
  openPhone,
}) => {
  const { admin, site } = await createOrganization();
  await createRecord(admin, 'incident', {
    siteId: site.id,
    type: 'injury',
    occurredAt: new Date().toISOString(),
    peopleInvolved: ['Lee Chen'],
    description: LITERAL_TEXT,
  });
  const phone = await openPhone({ member: admin });
  await turnOnRecordkeeping(phone);

  await addCaseWithStitches(phone);
  await expect(phone.getByRole('button', 'Edit case')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await phone.expectAccessible();
  const log = await printSharedPdf(phone, 'osha-300', () => phone.press(/^Form 300$/));
  const summary = await printSharedPdf(phone, 'osha-300a', () => phone.press('Form 300A'));
  await phone.goBack();
  await phone.press('Audit log');

  expect(log.text).toContain(`Loading dock ${LITERAL_TEXT} X`);
  expect(summary.text).toContain(LITERAL_TEXT);
  expect(summary.text).toMatch(/\(J\) Other recordable cases 1/);
  await expect(phone.getByText('Case added: Lee Chen')).toBeVisible();
});

test('form 300 has its print date above the table, so that it cannot need a page of its own', async ({
  openPhone,
}) => {
  const { admin } = await createOrganization();
  const phone = await openPhone({ member: admin });
  await turnOnRecordkeeping(phone);

  const { text } = await printSharedPdf(phone, 'osha-300-empty', () => phone.press(/^Form 300$/));

  expect(text.match(/Printed from Midrail|Totals for form 300A/g)).toEqual([
    'Printed from Midrail',
    'Totals for form 300A',
  ]);
});
