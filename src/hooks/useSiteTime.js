import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectRecord } from '../store/slices/recordsSlice';
import { selectCurrentSite } from '../store/slices/sitesSlice';
import { getSiteDate } from '../utils/siteTime';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Returns the time zone of the site `siteId`, by default the current site. */
export function useSiteTimeZone(siteId) {
  const { clock } = useServices();
  const timeZone = useSelector(
    (state) => (selectRecord(state, 'site', siteId) ?? selectCurrentSite(state))?.timeZone,
  );
  return timeZone ?? clock.getTimeZone();
}

/** Returns the string `getValue(now)`, and renders again when the passing of time changes it. */
function useClockValue(getValue) {
  const { appState, clock, timers } = useServices();
  const subscribe = useCallback(
    (checkDate) => {
      let timer;
      function scheduleCheck() {
        timer = timers.setTimeout(() => {
          checkDate();
          scheduleCheck();
        }, DATE_CHECK_INTERVAL_MS);
      }
      scheduleCheck();
      const unsubscribe = appState.subscribe(checkDate);
      return () => {
        timers.clearTimeout(timer);
        unsubscribe();
      };
    },
    [appState, timers],
  );

  return useSyncExternalStore(subscribe, () => getValue(clock.now()));
}

/** Returns today's date (`YYYY-MM-DD`) at a site, and renders again after the site's midnight. */
export function useSiteDate(siteId) {
  const timeZone = useSiteTimeZone(siteId);
  return useClockValue((now) => getSiteDate(now, timeZone));
}

/** Like `useSiteDate`, for a list that spans sites: returns each site's date by its ID. */
export function useSiteDates() {
  const sites = useRecords('site');
  const datesJson = useClockValue((now) =>
    JSON.stringify(sites.map(({ id, timeZone }) => [id, getSiteDate(now, timeZone)])),
  );
  return useMemo(() => Object.fromEntries(JSON.parse(datesJson)), [datesJson]);
}
