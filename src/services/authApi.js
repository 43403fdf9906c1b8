/** @typedef {import('./apiTypes').paths} Paths */

export async function postCodeRequest(api, email) {
  await api.post('/auth/code/request', { email });
}

/** @returns {Promise<Paths['/auth/code/verify']['post']['responses'][200]['content']['application/json']>} */
export const postCodeVerification = async (api, values) =>
  (await api.post('/auth/code/verify', values)).data;

/** @returns {Promise<Paths['/auth/session']['get']['responses'][200]['content']['application/json']>} */
export const getSession = async (api) => (await api.get('/auth/session')).data;

export async function postSignOut(api) {
  await api.post('/auth/sign-out', {});
}

/** @param {Paths['/orgs']['post']['requestBody']['content']['application/json']} values */
export const postOrganization = async (api, values) => (await api.post('/orgs', values)).data;

/** @param {Paths['/invites/accept']['post']['requestBody']['content']['application/json']} values */
export const postInviteAcceptance = async (api, values) =>
  (await api.post('/invites/accept', values)).data;
