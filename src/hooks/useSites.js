import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectCurrentSite,
  selectSites,
  selectUnsavedSiteId,
  setCurrentSite,
} from '../store/slices/sitesSlice';

/** Returns the sites that the member can work at, by name, without archived ones. */
export const useSites = () => useSelector(selectSites);

/** Returns the site chosen on Home. It is null until the first pull has delivered a site. */
export const useCurrentSite = () => useSelector(selectCurrentSite);

export function useSetCurrentSite() {
  const dispatch = useDispatch();
  return useCallback((siteId) => dispatch(setCurrentSite(siteId)), [dispatch]);
}

/** Saves the default site as the current one, so that later records do not switch Home. */
export function useSaveDefaultSite() {
  const dispatch = useDispatch();
  const siteId = useSelector(selectUnsavedSiteId);
  useEffect(() => {
    if (siteId) dispatch(setCurrentSite(siteId));
  }, [dispatch, siteId]);
}
