/** Resolves with `{ entries, hasMore }`. Both `params.action` and `params.beforeId` are optional. */
export const getAuditEntries = async (api, params) =>
  (await api.get('/audit-entries', { params })).data;
