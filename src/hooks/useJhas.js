import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { repeatCrew } from '../../domain/jhaCrew';
import { JHA_STARTERS } from '../../domain/jhaStarters';
import { selectJhaDrafts, selectSubmittedJhas } from '../store/jhaSelectors';
import { compareNames } from '../utils/compare';
import { useFocusedSelector } from './useFocusedSelector';
import { useHasPermission, useOrganization } from './useMember';
import { useIsSoloOrganization } from './useMembers';
import { useRecords, useRecordsById } from './useRecords';
import { useSites } from './useSites';

export const useSubmittedJhas = () => useSelector(selectSubmittedJhas);

export const useJhaDrafts = () => useFocusedSelector(selectJhaDrafts);

export function useCanReviewJhas() {
  const isSolo = useIsSoloOrganization();
  return useHasPermission('reviewJha') && !isSolo;
}

/** Returns the organization's templates by name, and the starters with its industry's first. */
export function useJhaTemplates() {
  const templates = useRecords('jhaTemplate');
  const industry = useOrganization()?.industry;
  return useMemo(() => {
    const getRank = (starter) => (starter.industries.includes(industry) ? 0 : 1);
    return {
      ownTemplates: [...templates].sort((left, right) => compareNames(left.name, right.name)),
      starters: [...JHA_STARTERS].sort((left, right) => getRank(left) - getRank(right)),
    };
  }, [templates, industry]);
}

/** Returns `getRepeatValues(jha)`: the form's initial values for doing the same job again. */
export function useGetRepeatValues() {
  const membersById = useRecordsById('member');
  const sites = useSites();
  return ({ jobTitle, siteId, steps, crew }) => ({
    jobTitle,
    steps,
    crew: repeatCrew(crew, membersById),
    ...(sites.some((site) => site.id === siteId) && { siteId }),
  });
}
