import { createNetworkError } from '../../dev/fakeServer/createHttpAdapter';
import { ApiError } from '../../domain/errors';

export { randomUUID as createId } from 'node:crypto';

export const RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000, 32_000];

export async function exhaustRetries(phone) {
  for (const delayMs of RETRY_DELAYS_MS) await phone.advanceTime(delayMs);
}

/** Returns a `beforeRead` or `beforeWrite` hook that fails for keys containing `keyPart`. */
export const failForKeys = (keyPart) => (key) => {
  if (key.includes(keyPart)) throw new Error(`Injected failure for ${key}`);
};

/** Makes the server reject every item for which `isRefused(item)` is true. */
export function refuseItems(team, isRefused) {
  team.server.verifyItem = (item) => {
    if (isRefused(item)) throw new ApiError('forbidden', `Item ${item.id} is refused by the test`);
  };
}

/** Lets the phone's pushes reach the server and loses their responses. */
export function losePushResponses(phone) {
  phone.interceptRequest = async (request, forward) => {
    const response = await forward(request);
    if (request.path === '/sync/push') throw createNetworkError();
    return response;
  };
}

export function restoreNetwork(phone) {
  phone.interceptRequest = (request, forward) => forward(request);
}

/** Holds back the response to the next request for `path`. Returns a function that delivers it. */
export function holdNextResponse(phone, path) {
  let deliverResponse;
  const delivery = new Promise((resolve) => {
    deliverResponse = resolve;
  });
  phone.interceptRequest = async (request, forward) => {
    const response = await forward(request);
    if (request.path === path) {
      restoreNetwork(phone);
      await delivery;
    }
    return response;
  };
  return deliverResponse;
}

export const getPushedItems = (team) =>
  team.server.requests
    .filter(({ path }) => path === '/sync/push')
    .flatMap(({ body }) => body.items);

export const getTitles = (records) => records.map((record) => record.title).sort();
