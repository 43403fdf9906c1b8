import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const buildCreation = (entity, payload, recordId = randomUUID()) => ({
  id: randomUUID(),
  entity,
  recordId,
  op: 'upsert',
  payload,
  baseValues: null,
});

/** Builds an update of `record` as a phone that holds that version of it would. */
export const buildUpdate = (entity, record, payload) => ({
  ...buildCreation(entity, payload, record.id),
  baseValues: Object.fromEntries(Object.keys(payload).map((field) => [field, record[field]])),
});

export const buildDeletion = (entity, record, reason) => ({
  ...buildCreation(entity, reason ? { reason } : null, record.id),
  op: 'delete',
});

/** Calls the API over HTTP as one signed-in user, or anonymously without a token. */
export class TestClient {
  cursor;

  constructor(server, { token, member } = {}) {
    this.server = server;
    this.token = token;
    this.member = member;
  }

  /** Returns `{ status, body, headers, rawBody }`; `body` is parsed if it is JSON. */
  async request(method, url, payload, headers = {}) {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const response = await this.server.app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body,
      headers: response.headers,
      rawBody: response.rawPayload,
    };
  }

  get(url) {
    return this.request('GET', url);
  }

  post(url, payload) {
    return this.request('POST', url, payload);
  }

  async pushAll(items) {
    const { body } = await this.post('/sync/push', { items });
    assert.ok(body.results, `The push failed: ${JSON.stringify(body)}`);
    return body.results;
  }

  /** Returns the item's result, whatever its status. */
  async push(item) {
    const [result] = await this.pushAll([item]);
    return result;
  }

  /** Pushes an item that must succeed and returns the stored record. */
  async pushAccepted(item) {
    const result = await this.push(item);
    assert.equal(result.status, 200, result.error?.message);
    return result.record;
  }

  create(entity, payload, recordId) {
    return this.pushAccepted(buildCreation(entity, payload, recordId));
  }

  update(entity, record, payload) {
    return this.pushAccepted(buildUpdate(entity, record, payload));
  }

  /** Pulls every page after this client's cursor. */
  async pull() {
    const pages = [];
    do {
      const { body } = await this.get(this.cursor ? `/sync?since=${this.cursor}` : '/sync');
      assert.ok(body.changes, `The pull failed: ${JSON.stringify(body)}`);
      pages.push(body);
      this.cursor = body.cursor;
    } while (pages.at(-1).hasMore);
    return { changes: pages.flatMap((page) => page.changes), isFullResync: pages[0].isFullResync };
  }

  /** Returns the records of `entity` that a new phone of this member would receive. */
  async listRecords(entity) {
    const { changes } = await new TestClient(this.server, this).pull();
    return changes.filter((change) => change.entity === entity).map((change) => change.record);
  }
}
