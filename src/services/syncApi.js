import { createInvalidResponseError } from './apiClient.js';

/** @typedef {import('./apiTypes').paths} Paths */

/** @returns {Promise<Paths['/sync']['get']['responses'][200]['content']['application/json']>} */
async function pullChanges(api, cursor) {
  const response = await api.get('/sync', { params: { since: cursor ?? undefined } });
  if (!Array.isArray(response.data.changes)) throw createInvalidResponseError(response);
  return response.data;
}

/** @returns {Promise<Paths['/sync/push']['post']['responses'][200]['content']['application/json']['results']>} */
async function pushItems(api, items) {
  const validateStatus = (status) => status === 200 || status === 409;
  const response = await api.post('/sync/push', { items }, { validateStatus });
  if (response.data.results?.length !== items.length) throw createInvalidResponseError(response);
  return response.data.results;
}

export const createSyncApi = (api) => ({
  pullChanges: (cursor) => pullChanges(api, cursor),
  pushItems: (items) => pushItems(api, items),
});
