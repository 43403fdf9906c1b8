import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshCachedValue, selectCachedValue } from '../store/slices/cacheSlice';
import { useIsOnline } from './useSync';

const callWithApi =
  (sendRequest, args) =>
  (_dispatch, _getState, { connection }) =>
    sendRequest(connection.api, ...args);

/** Returns `callApi(sendRequest, ...args)`, which calls `sendRequest(api, ...args)` as the member. */
export function useCallApi() {
  const dispatch = useDispatch();
  return useCallback(
    (sendRequest, ...args) => dispatch(callWithApi(sendRequest, args)),
    [dispatch],
  );
}

/**
 * Shows the last answer stored under `key`, offline too, and calls `sendRequest(api)` on mount, when
 * `key` changes and on reconnect. `key` must name every parameter of the request.
 */
export function useCachedRequest(key, sendRequest) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const entry = useSelector((state) => selectCachedValue(state, key));
  const [errorByKey, setErrorByKey] = useState({});

  function refresh() {
    const setError = (error) => setErrorByKey((errors) => ({ ...errors, [key]: error }));
    return dispatch(refreshCachedValue(key, sendRequest)).then(() => setError(null), setError);
  }

  const refreshFromEffect = useEffectEvent(refresh);
  useEffect(() => {
    refreshFromEffect();
  }, [key, isOnline]);

  const error = errorByKey[key] ?? null;
  return {
    data: entry?.value ?? null,
    savedAt: entry?.savedAt ?? null,
    isLoading: !entry && !error,
    error,
    refresh,
  };
}
