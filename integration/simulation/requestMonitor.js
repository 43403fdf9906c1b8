import { injectRequest } from '../injectRequest.js';

/** Sends the phones' requests to the server, and adds every wrong answer to `violations`. */
export function createRequestMonitor(server, violations, countEvent) {
  const activeRequests = new Set();
  const acceptedItemIds = new Set();

  function checkResults(results, replayedItemIds) {
    for (const { id, status } of results) {
      countEvent(`push results: ${status}`);
      if (replayedItemIds.includes(id)) countEvent('replays of accepted items');
      if (status === 200) acceptedItemIds.add(id);
      else if (replayedItemIds.includes(id)) violations.push(`Replay: ${id} answered ${status}`);
    }
  }

  async function sendRequest(request) {
    const itemIds = request.body?.items.map((item) => item.id) ?? [];
    const replayedItemIds = itemIds.filter((id) => acceptedItemIds.has(id));
    const activeRequest = injectRequest(server.app, request);
    activeRequests.add(activeRequest);
    const response = await activeRequest.finally(() => activeRequests.delete(activeRequest));
    if (![200, 409].includes(response.status)) {
      violations.push(`Unexpected status: ${request.path} answered ${response.status}`);
    }
    if (response.body.isFullResync) countEvent('full resyncs');
    checkResults(response.body.results ?? [], replayedItemIds);
    return response;
  }

  return { sendRequest, waitForRequests: () => Promise.allSettled(activeRequests) };
}
