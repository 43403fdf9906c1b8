import { coalesceRuns } from './coalesceRuns.js';
import { createPagePuller, pruneRecords } from './pullChanges.js';
import { pushItems } from './pushItems.js';
import { uploadPhotos } from './uploadPhotos.js';

const toErrorCode = (error) => error.code ?? 'internal_error';

/** Returns `sync()`, which never rejects: the outcome goes to `context.setStatus`. */
export function createSyncLoop(context) {
  const { records, clock, setStatus } = context;
  const pullPage = createPagePuller(context);
  let lastPruneDate = null;

  function completePull({ serverTime }) {
    const serverDate = serverTime.slice(0, 10);
    if (serverDate !== lastPruneDate) pruneRecords(context, serverTime);
    lastPruneDate = serverDate;
    records.setCheckpoint({ lastSyncedAt: serverTime });
    context.clearExpectedEffects();
    setStatus({ clockOffsetMs: clock.now() - Date.parse(serverTime) });
  }

  const exchangeRecords = coalesceRuns(async () => {
    try {
      await context.historyLoaded;
      context.assertOpen();
      setStatus({ isSyncing: true });
      // Pushing between pages keeps a long first pull from delaying a report.
      for (let hasMore = true; hasMore;) {
        await pushItems(context);
        const page = await pullPage();
        hasMore = page.hasMore;
        if (!hasMore) completePull(page);
        context.publishState();
        await context.flushRecords();
      }
      setStatus({ isSyncing: false, errorCode: null });
    } catch (error) {
      setStatus({ isSyncing: false, errorCode: toErrorCode(error) });
    }
  });

  const sendPhotos = coalesceRuns(async () => {
    const exchanges = [];
    try {
      await uploadPhotos(context, () => exchanges.push(exchangeRecords()));
    } catch (error) {
      setStatus({ errorCode: toErrorCode(error) });
    }
    await Promise.all(exchanges);
  });

  return async function sync() {
    await Promise.all([exchangeRecords(), sendPhotos()]);
  };
}
