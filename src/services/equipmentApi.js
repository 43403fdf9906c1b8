/** Resolves with `{ inspections, hasMore }`: the page after the inspection `beforeId`, if given. */
export const getInspections = async (api, equipmentId, beforeId) =>
  (await api.get(`/equipment/${equipmentId}/inspections`, { params: { beforeId } })).data;
