const path = require('node:path');
const { test, expect, addMember, createOrganization } = require('./support/fixtures');

const PHOTO_PATH = path.join(__dirname, '../assets/icon.png');

async function createCrew() {
  const { admin } = await createOrganization();
  return {
    worker: await addMember(admin, { displayName: 'Lee Chen' }),
    supervisor: await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' }),
  };
}

async function addPhoto(phone) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Choose photos from library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(phone.getByRole('button', 'View photo 1')).toBeVisible();
}

async function expectLoadedPhoto(phone) {
  const image = phone.getByRole('button', 'View photo 1').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
}

test('acceptance check 5: an observation with a photo waits offline, then syncs', async ({
  openPhone,
}) => {
  const { worker, supervisor } = await createCrew();
  const phone = await openPhone({ member: worker });
  await expect(phone.getByText('No data yet')).toBeVisible();
  await phone.goOffline();

  await phone.openTab('Report');
  await phone.press(/^Observation\./);
  await phone.press('Safe', 'radio');
  await phone.press('PPE', 'radio');
  await phone.fill('Note', 'Everyone in gloves');
  await addPhoto(phone);
  await phone.expectAccessible();
  await phone.press('Save observation');
  await phone.press(/^Observations/);
  await phone.press(/^Everyone in gloves/);
  await expectLoadedPhoto(phone);
  await phone.goBack();
  await phone.goBack();
  await phone.openTab('More');
  const pendingLabel = phone.getByText(/1 pending/).first();
  await expect(pendingLabel).toBeVisible();

  await phone.goOnline();
  await expect(pendingLabel).toBeHidden();

  const supervisorPhone = await openPhone({ member: supervisor });
  await supervisorPhone.openTab('Report');
  await supervisorPhone.press(/^Observations/);
  await supervisorPhone.press(/^Everyone in gloves/);
  await expectLoadedPhoto(supervisorPhone);
  await supervisorPhone.press('View photo 1');
  await expect(supervisorPhone.getByRole('heading', 'Photo 1 of 1')).toBeVisible();
  await supervisorPhone.expectAccessible();
});

test('a worker reports an injury, and a supervisor investigates and closes it', async ({
  openPhone,
}) => {
  const { worker, supervisor } = await createCrew();
  const workerPhone = await openPhone({ member: worker });
  await workerPhone.openTab('Report');
  await workerPhone.press(/^Incident\./);
  await workerPhone.press('Injury', 'radio');
  await workerPhone.press('Someone was admitted to hospital', 'checkbox');
  await expect(workerPhone.getByText('Call your supervisor now')).toBeVisible();
  await workerPhone.fill('What happened', 'Fell from the second lift');
  await addPhoto(workerPhone);
  await workerPhone.expectAccessible();
  await workerPhone.press('Submit report');
  await expect(workerPhone.getByText('Report sent')).toBeVisible();
  await expect(
    workerPhone.getByText(/waiting to upload|Uploading photo|Not sent yet/),
  ).toBeHidden();

  const phone = await openPhone({ member: supervisor });
  await phone.openTab('Report');
  await phone.press(/^Incidents/);
  await phone.press(/^Fell from the second lift/);
  await expectLoadedPhoto(phone);
  await phone.press('Investigate');
  await phone.press('Add findings');
  await phone.fill('Why it happened', 'The midrail had been taken off for a delivery');
  await phone.press('Save findings');
  await phone.press('Add note');
  await phone.fill('Note', 'Scaffold tagged out');
  await phone.press('Save note');
  await phone.press('Add action');
  await phone.fill('What needs doing', 'Refit the midrail');
  await phone.press('Save action');
  await phone.press('Close incident');
  await phone.press('Close anyway');
  await expect(phone.getByRole('button', 'Reopen')).toBeVisible();
  await expect(phone.getByText('Not sent yet')).toBeHidden();
  await phone.expectAccessible();

  await workerPhone.page.reload();
  await workerPhone.openTab('Report');
  await workerPhone.press(/^Incidents/);
  await expect(workerPhone.getByRole('radio', 'Closed 1')).toBeVisible();
});
