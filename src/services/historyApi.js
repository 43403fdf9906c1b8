/** Resolves with `{ records, next }`. `params` is `{ query, siteId, equipmentId, weekStart, cursor }`. */
export const searchHistory = async (api, entity, params) =>
  (await api.get(`/history/${entity}`, { params })).data;

/** Resolves with `{ record, isOlder, children }`. */
export const getRecordWithChildren = async (api, entity, id) =>
  (await api.get(`/history/${entity}/${id}`)).data;

/** Returns the `source` of the `shareDownload` service. `params` is `{ siteId, from, to }`. */
export const createExportSource = (api, entity, params) => ({
  uri: api.getUri({ url: `/exports/${entity}`, params }),
  headers: { Authorization: api.defaults.headers.Authorization },
});
