import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getAuditEntries } from '../services/auditApi';
import { useCallApi } from './useRequest';
import { useIsOnline } from './useSync';

const INITIAL_STATE = { entries: null, hasMore: false, error: null };

/** Loads the audit log a page at a time, for one `action` or, if it is null, for all. */
export function useAuditEntries(action) {
  const callApi = useCallApi();
  const isOnline = useIsOnline();
  const [state, setState] = useState({ ...INITIAL_STATE, action });
  const latestRequestRef = useRef(null);
  const currentState = state.action === action ? state : { ...INITIAL_STATE, action };

  async function loadPage(earlierEntries) {
    const request = callApi(getAuditEntries, { action, beforeId: earlierEntries.at(-1)?.id });
    latestRequestRef.current = request;
    const nextState = await request.then(
      ({ entries, hasMore }) => ({
        action,
        entries: [...earlierEntries, ...entries],
        hasMore,
        error: null,
      }),
      (error) => ({ ...currentState, error }),
    );
    if (latestRequestRef.current === request) setState(nextState);
  }

  const refresh = () => loadPage([]);
  const refreshFromEffect = useEffectEvent(refresh);
  useEffect(() => {
    refreshFromEffect();
  }, [action, isOnline]);

  return { ...currentState, refresh, loadMore: () => loadPage(currentState.entries) };
}
