import { useStore } from 'react-redux';
import { selectRecord } from '../store/slices/recordsSlice';
import { describeValues } from '../utils/describeValues';
import { useSiteTimeZone } from './useSiteTime';

/** Returns `describeValues` for `entity`, with this phone's records and the site's time zone. */
export function useDescribeValues(entity) {
  const store = useStore();
  const context = {
    timeZone: useSiteTimeZone(),
    getRecord: (otherEntity, id) => selectRecord(store.getState(), otherEntity, id),
  };
  return (values) => describeValues(entity, values, context);
}
