import { createNetworkError, createTimeoutError } from '../../dev/fakeServer/createHttpAdapter.js';

const OUTCOME_WEIGHTS = {
  delivered: 76,
  lostRequest: 5,
  lostResponse: 7,
  duplicate: 4,
  lateRequest: 3,
  captivePortal: 3,
  serverError: 2,
};

/** One phone's connection. `sendRequest` reaches the real server. */
export function createFaultyNetwork({ sendRequest, random, countEvent }) {
  const lateRequests = [];

  const outcomes = {
    delivered: sendRequest,
    lostRequest: () => Promise.reject(createNetworkError()),
    lostResponse: (request) =>
      sendRequest(request).then(() => Promise.reject(createTimeoutError())),
    duplicate: async (request) =>
      (await Promise.all([sendRequest(request), sendRequest(request)]))[1],
    // The phone times out, and the request arrives after some that it sent later.
    lateRequest(request) {
      lateRequests.push(request);
      return Promise.reject(createTimeoutError());
    },
    captivePortal: () => ({ status: 200, body: '<html>Accept the terms</html>' }),
    serverError: () => ({ status: 503, body: { code: 'database_unavailable', message: 'Down' } }),
  };

  const network = {
    isOnline: true,
    isFaulty: true,

    deliverLateRequests: () => Promise.all(lateRequests.splice(0).map(sendRequest)),

    async handleRequest(request) {
      if (!network.isOnline) throw createNetworkError();
      if (!network.isFaulty) return sendRequest(request);
      if (random.drawBoolean(0.1)) await network.deliverLateRequests();
      const outcome = random.pickKey(OUTCOME_WEIGHTS);
      countEvent(`network: ${outcome}`);
      return outcomes[outcome](request);
    },
  };
  return network;
}
