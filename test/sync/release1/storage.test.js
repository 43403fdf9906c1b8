import { selectDrafts } from '../../../src/store/slices/draftsSlice';
import { selectConfirmedRecords } from '../../../src/store/slices/recordsSlice';
import { selectSessionStatus } from '../../../src/store/slices/sessionSlice';
import { retryItem, selectFailedItems, selectNotices } from '../../../src/store/slices/syncSlice';
import { createPhone } from '../../support/createPhone';
import { getTitles } from '../support';
import { getStoredPhotoKeys, getStoredValues, restoreStorage, restoreTeam } from './support';

let team;
let phone;

beforeEach(async () => {
  team = restoreTeam();
  phone = createPhone(team, await restoreStorage());
  await phone.setOnline(false);
  await phone.start();
});

describe('storage of release 1.0.0, opened offline,', () => {
  test('keeps the member signed in', () => {
    expect(phone.select(selectSessionStatus)).toBe('signedIn');
  });

  test('has every confirmed record', () => {
    const storedRecords = getStoredValues('records/').flatMap((entries) =>
      entries.map(({ record }) => record),
    );

    const records = phone.select(selectConfirmedRecords);

    expect(records).toHaveLength(25);
    expect(records).toEqual(expect.arrayContaining(storedRecords));
  });

  test('has its pending and failed items', () => {
    expect(phone.getSyncStatus()).toMatchObject({ pendingCount: 4, failedCount: 1 });
  });

  test('has every draft', () => {
    expect(phone.select(selectDrafts)).toHaveLength(17);
  });

  test('has its notices', () => {
    expect(phone.select(selectNotices)).toMatchObject([
      { kind: 'conflict', payload: { controlPlan: 'Weld the bracket' } },
      { kind: 'photo_missing', entity: 'observation' },
    ]);
  });
});

describe('storage of release 1.0.0, once online,', () => {
  beforeEach(() => phone.setOnline(true));

  test('pulls from its stored cursor', () => {
    const firstPull = team.server.requests.find(({ path }) => path === '/sync');

    expect(firstPull.query.since).toBe('0.29.0');
  });

  test('has nothing left pending', () => {
    expect(phone.getSyncStatus()).toMatchObject({ pendingCount: 0, errorCode: null });
  });

  test('sends a creation with its photo', () => {
    expect(team.getRecords('incident')).toContainEqual(
      expect.objectContaining({ description: 'A ladder slipped', photoKeys: getStoredPhotoKeys() }),
    );
  });

  test('sends a creation that changes other records', () => {
    expect(team.getRecords('equipment')).toMatchObject([{ status: 'out_of_service' }]);
  });

  test('sends an update', () => {
    expect(team.getRecords('controlAction')).toMatchObject([{ done: true }]);
  });

  test('sends a deletion', () => {
    expect(team.getRecords('jhaTemplate')).toEqual([]);
  });

  test('sends a JHA draft', () => {
    expect(team.getRecords('jha')).toContainEqual(
      expect.objectContaining({ jobTitle: 'Roof patch', status: 'draft' }),
    );
  });

  test('sends its failed item on a retry', async () => {
    await phone.dispatch(retryItem(phone.select(selectFailedItems)[0]));

    expect(getTitles(team.getRecords('hazard'))).toContain('Open trench');
  });
});
