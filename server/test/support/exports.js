import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';

/** Returns the rows of an export that must succeed, each as an object keyed by header. */
export async function exportRows(client, entity, filters = {}) {
  const { status, body } = await client.get(`/exports/${entity}?${new URLSearchParams(filters)}`);
  assert.equal(status, 200, body.message);
  return parse(body, { bom: true, columns: true });
}

export async function exportColumn(client, entity, header, filters) {
  return (await exportRows(client, entity, filters)).map((row) => row[header]);
}
