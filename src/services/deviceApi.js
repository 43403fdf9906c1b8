/** @typedef {import('./apiTypes').paths} Paths */

/** @param {Paths['/device']['put']['requestBody']['content']['application/json']} device */
export async function putDevice(api, device) {
  await api.put('/device', device);
}

export async function deleteDevice(api) {
  await api.delete('/device');
}
