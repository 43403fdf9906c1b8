import { useSelector } from 'react-redux';
import { selectOutboxItems } from '../store/slices/syncSlice';
import { isCreation } from '../sync/outbox';

/** Returns the outbox item that creates `recordId`, or undefined once only its photos are unsent. */
export const useUnsentCreation = (recordId) =>
  useSelector((state) =>
    selectOutboxItems(state).find((item) => item.recordId === recordId && isCreation(item)),
  );
