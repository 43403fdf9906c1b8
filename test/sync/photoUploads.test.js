import { getInspectionHazardId } from '../../domain/entities/inspection';
import { createRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { selectNotices, selectOutboxItems } from '../../src/store/slices/syncSlice';
import { buildHazard, buildIncident } from '../support/builders';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { createId, exhaustRetries, getPushedItems, getTitles, holdNextResponse } from './support';

const PHOTO_KEYS = [createId(), createId()];

const uploadForever = () => new Promise(() => {});

let team;

beforeEach(() => {
  team = createTeam();
});

async function storeUpload(_api, key) {
  team.server.photos.set(key, { uploaderId: team.worker.id });
  return 'uploaded';
}

const uploadWithFirstMissing = async (api, key) =>
  key === PHOTO_KEYS[0] ? 'missing' : storeUpload(api, key);

const saveHazard = (phone, values) =>
  phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site, values)));

function reportIncidentWithPhotos(phone) {
  const values = buildIncident(team.site, { photoKeys: PHOTO_KEYS });
  const options = { sendsPhotosSeparately: true };
  return phone.dispatch(createRecord('incident', createId(), values, options));
}

test('a slow upload holds back its own record and no other', async () => {
  const phone = await startPhone(team, team.worker, { uploadPhoto: uploadForever });

  await saveHazard(phone, { title: 'With photos', photoKeys: PHOTO_KEYS });
  await saveHazard(phone, { title: 'Without' });

  expect(getTitles(team.getRecords('hazard'))).toEqual(['Without']);
});

test("an incident's text is sent while its photos are still uploading", async () => {
  const phone = await startPhone(team, team.worker, { uploadPhoto: uploadForever });

  await reportIncidentWithPhotos(phone);

  expect(team.getRecords('incident')).toMatchObject([{ photoKeys: [] }]);
  expect(phone.getRecords('incident')).toMatchObject([{ photoKeys: PHOTO_KEYS }]);
});

test('an upload without a connection uses no attempt and is tried at the next sync', async () => {
  const uploadPhoto = jest.fn().mockRejectedValue({ code: 'network_unavailable' });
  const phone = await startPhone(team, team.worker, { uploadPhoto });
  await saveHazard(phone, { photoKeys: PHOTO_KEYS });
  expect(phone.select(selectOutboxItems)).toMatchObject([{ attempts: 0 }]);
  uploadPhoto.mockImplementation(storeUpload);

  await phone.sync();

  expect(team.getRecords('hazard')).toMatchObject([{ photoKeys: PHOTO_KEYS }]);
});

test('a record is sent without a missing photo, and the user is told', async () => {
  const phone = await startPhone(team, team.worker, { uploadPhoto: uploadWithFirstMissing });

  await saveHazard(phone, { photoKeys: PHOTO_KEYS });

  expect(team.getRecords('hazard')).toMatchObject([{ photoKeys: [PHOTO_KEYS[1]] }]);
  expect(phone.select(selectNotices)).toMatchObject([{ kind: 'photo_missing' }]);
});

test('a submitted incident gains its other photo when one is missing', async () => {
  const phone = await startPhone(team, team.worker, { uploadPhoto: uploadWithFirstMissing });

  await reportIncidentWithPhotos(phone);

  expect(team.getRecords('incident')).toMatchObject([{ photoKeys: [PHOTO_KEYS[1]] }]);
});

test('the reporter can remove a photo that the server refused, and send the other', async () => {
  const refusal = { status: 415, code: 'unsupported_media_type' };
  const uploadPhoto = (api, key) =>
    key === PHOTO_KEYS[0] ? Promise.reject(refusal) : storeUpload(api, key);
  const phone = await startPhone(team, team.worker, { uploadPhoto });
  const { id } = await reportIncidentWithPhotos(phone);
  await exhaustRetries(phone);

  await phone.dispatch(updateRecord('incident', id, { photoKeys: [PHOTO_KEYS[1]] }));

  expect(team.getRecord('incident', id).photoKeys).toEqual([PHOTO_KEYS[1]]);
});

describe('a failed inspection that waits for its photos', () => {
  let phone;
  let inspectionId;
  let finishUpload;

  beforeEach(async () => {
    const values = { siteId: team.site.id, name: 'Forklift 2', tagCode: 'F-2' };
    const equipment = team.addRecord('equipment', values);
    const upload = new Promise((resolve) => {
      finishUpload = resolve;
    });
    const uploadPhoto = (api, key) => upload.then(() => storeUpload(api, key));
    phone = await startPhone(team, team.worker, { uploadPhoto });
    inspectionId = createId();
    const items = [{ label: 'Forks', result: 'fail', note: 'Bent' }];
    await phone.dispatch(
      createRecord('inspection', inspectionId, {
        equipmentId: equipment.id,
        items,
        photoKeys: PHOTO_KEYS,
      }),
    );
  });

  test('holds back an action on the hazard that it creates', async () => {
    const hazardId = getInspectionHazardId(inspectionId);
    await phone.dispatch(createRecord('controlAction', createId(), { hazardId, text: 'Tag out' }));
    expect(getPushedItems(team)).toEqual([]);

    finishUpload();
    await phone.advanceTime(0);

    expect(team.getRecords('controlAction')).toHaveLength(1);
  });

  test('keeps showing its hazard between the push and the next pull', async () => {
    holdNextResponse(phone, '/sync');

    finishUpload();
    await phone.advanceTime(0);

    expect(phone.select(selectOutboxItems)).toEqual([]);
    expect(getTitles(phone.getRecords('hazard'))).toEqual(['Failed inspection: Forklift 2']);
  });
});
