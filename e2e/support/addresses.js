const HOST = '127.0.0.1';

// A run uses E2E_PORT for the API and the next port for the preview.
const API_PORT = Number(process.env.E2E_PORT ?? 4800);
const PREVIEW_PORT = API_PORT + 1;

module.exports = {
  HOST,
  API_PORT,
  PREVIEW_PORT,
  API_URL: `http://${HOST}:${API_PORT}`,
  PREVIEW_URL: `http://${HOST}:${PREVIEW_PORT}/?apiPort=${API_PORT}`,
};
