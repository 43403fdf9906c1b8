import { isFailed } from './outbox.js';

const FIRST_RETRY_DELAY_MS = 2000;

/**
 * Spaces out the retries of rejected items: 2, 4, 8, 16 and 32 seconds. It uses timers rather than
 * stored times, so a change of the device's clock cannot delay an item.
 */
export function createRetrySchedule({ outbox, timers, onDue }) {
  const timerByItemId = new Map();

  function cancelTimer(itemId) {
    timers.clearTimeout(timerByItemId.get(itemId));
    timerByItemId.delete(itemId);
  }

  return {
    isDue: (item) => !isFailed(item) && !timerByItemId.has(item.id),

    async recordRejection(item, { code, details }) {
      const values = { attempts: item.attempts + 1, lastError: { code, details } };
      // The server deletes uploads that stay without a record, so the retry uploads them again.
      if (code === 'photo_not_uploaded') values.pendingPhotoKeys = details.photoKeys;
      await outbox.updateItem(item, values);
      if (isFailed(values)) return;
      const handleTimeout = () => {
        timerByItemId.delete(item.id);
        onDue();
      };
      const delayMs = FIRST_RETRY_DELAY_MS * 2 ** item.attempts;
      timerByItemId.set(item.id, timers.setTimeout(handleTimeout, delayMs));
    },

    cancelAll: () => [...timerByItemId.keys()].forEach(cancelTimer),
  };
}
