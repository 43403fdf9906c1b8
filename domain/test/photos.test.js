import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { applyUpsert, FORBIDDEN, NOW, site, worker } from './support.js';

const [FIRST_KEY, SECOND_KEY] = [randomUUID(), randomUUID()];
const equipment = { id: randomUUID(), siteId: site.id, formerSiteIds: [] };

const PAYLOADS = {
  incident: { siteId: site.id, type: 'near_miss', occurredAt: NOW, description: 'A load fell' },
  observation: { siteId: site.id, kind: 'at_risk', category: 'lifting' },
  inspection: { equipmentId: equipment.id, items: [{ label: 'Forks', result: 'pass' }] },
};

/** Submits a record with FIRST_KEY as its photo, then has its author set `photoKeys`. */
function changePhotos(entity, photoKeys) {
  const payload = { ...PAYLOADS[entity], photoKeys: [FIRST_KEY] };
  const record = applyUpsert(worker, { entity, payload }, [equipment]);
  const update = { entity, recordId: record.id, payload: { photoKeys }, baseValues: record };
  return applyUpsert(worker, update, [equipment, record]);
}

for (const entity of Object.keys(PAYLOADS)) {
  describe(`the author of a submitted ${entity}`, () => {
    test('can add a photo', () => {
      const { photoKeys } = changePhotos(entity, [FIRST_KEY, SECOND_KEY]);

      assert.deepEqual(photoKeys, [FIRST_KEY, SECOND_KEY]);
    });

    test('cannot remove a photo', () => {
      assert.throws(() => changePhotos(entity, []), FORBIDDEN);
    });

    test('cannot replace a photo', () => {
      assert.throws(() => changePhotos(entity, [SECOND_KEY]), FORBIDDEN);
    });
  });
}
