import { deleteSessionDevice, saveDevice } from './deviceQueries.js';

export const registerDevice = ({ database }, session, { token, platform }) =>
  saveDevice(database, { sessionId: session.id, token, platform });

export const unregisterDevice = ({ database }, session) =>
  deleteSessionDevice(database, session.id);
