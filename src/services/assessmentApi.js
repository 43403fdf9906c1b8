const ASSESSMENT_TIMEOUT_MS = 15_000;

export async function postAssessment(api, body) {
  const response = await api.post('/ai/assess', body, { timeout: ASSESSMENT_TIMEOUT_MS });
  return response.data;
}
