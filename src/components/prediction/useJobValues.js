import { useDispatch, useStore } from 'react-redux';
import { useFormValues } from '../../hooks/useFormValues';
import { saveCachedValue, selectCachedValue } from '../../store/slices/cacheSlice';

const JOB_CACHE_KEY = 'predictorJob';

const DEFAULT_JOB = {
  jobType: 'general',
  crewSize: 4,
  weather: 'clear',
  shift: 'day',
  hasNewWorkers: false,
};

/** `useFormValues` for the predictor. It starts from the job last entered, moved to `siteId`. */
export function useJobValues(siteId) {
  const dispatch = useDispatch();
  const store = useStore();
  return useFormValues(
    () => ({
      ...DEFAULT_JOB,
      ...selectCachedValue(store.getState(), JOB_CACHE_KEY)?.value,
      siteId,
    }),
    (job) => dispatch(saveCachedValue(JOB_CACHE_KEY, job)),
  );
}
