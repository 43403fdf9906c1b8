import { CHANGE_LISTENERS } from '../../server/src/modules/sync/handlers.js';
import { findMarkers, getDeletionMarker } from './ledger.js';

function getAppliedMarkers({ id, previous, next }) {
  if (!next) return [getDeletionMarker(id)];
  const previousMarkers = findMarkers(previous);
  return findMarkers(next).filter((marker) => !previousMarkers.includes(marker));
}

async function logChanges(changes, { database }) {
  const rows = changes.map((change) => ({
    entity: change.entity,
    id: change.id,
    isCreation: !change.previous,
    markers: getAppliedMarkers(change),
    record: change.next,
  }));
  await database.$client.query(
    'insert into simulation_log (change) select jsonb_array_elements($1::jsonb)',
    [JSON.stringify(rows)],
  );
}

/** Logs every change in the transaction that makes it, so the log holds exactly what committed. */
export async function startChangeLog(server) {
  const pool = server.services.database.$client;
  await pool.query('create table simulation_log (id serial, change jsonb)');
  CHANGE_LISTENERS.push(logChanges);
  return {
    async readChanges() {
      const { rows } = await pool.query('select change from simulation_log order by id');
      return rows.map((row) => row.change);
    },
    stop: () => CHANGE_LISTENERS.splice(CHANGE_LISTENERS.indexOf(logChanges), 1),
  };
}
