import { assertNoProblems } from '../../../../domain/errors.js';
import { equipment } from '../../db/schema/equipment.js';
import { selectEquipmentByTags } from './equipmentQueries.js';

export const equipmentHandler = {
  table: equipment,

  async verify({ previous, next }, transaction) {
    if (!next || previous?.tagKey === next.tagKey) return;
    const { database, orgId } = transaction;
    await transaction.flush();
    const holders = await selectEquipmentByTags(database, orgId, [next.tagKey]);
    if (holders.length > 0) assertNoProblems([{ path: 'tagCode', code: 'tag_in_use' }]);
  },
};
