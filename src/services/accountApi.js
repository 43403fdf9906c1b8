/** @typedef {import('./apiTypes').paths} Paths */

/** @returns {Promise<Paths['/account/sessions']['get']['responses'][200]['content']['application/json']['sessions']>} */
export const getSessions = async (api) => (await api.get('/account/sessions')).data.sessions;

export const deleteSession = (api, id) => api.delete(`/account/sessions/${id}`);

/** @returns {Promise<Paths['/account/passkeys']['get']['responses'][200]['content']['application/json']['passkeys']>} */
export const getPasskeys = async (api) => (await api.get('/account/passkeys')).data.passkeys;

export const deletePasskey = (api, id) => api.delete(`/account/passkeys/${id}`);

export const deleteUser = (api) => api.delete('/account');

/** @param {'register' | 'assert'} ceremony */
export const postPasskeyOptions = async (api, ceremony) =>
  (await api.post(`/auth/passkey/${ceremony}/options`, {})).data;

/** @param {Paths['/auth/passkey/assert']['post']['requestBody']['content']['application/json']} result */
export const postPasskeyResult = async (api, ceremony, result) =>
  (await api.post(`/auth/passkey/${ceremony}`, result)).data;
