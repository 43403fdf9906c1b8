import { createInvalidResponseError } from './apiClient';

const PREDICTION_TIMEOUT_MS = 15_000;

export async function postPrediction(api, body) {
  const response = await api.post('/ai/predict', body, { timeout: PREDICTION_TIMEOUT_MS });
  if (!Array.isArray(response.data.factors)) throw createInvalidResponseError(response);
  return response.data;
}

/** `siteId` is null for all of the member's sites. */
export async function getInsights(api, period, siteId) {
  const response = await api.get('/insights', { params: { period, ...(siteId && { siteId }) } });
  return response.data;
}
