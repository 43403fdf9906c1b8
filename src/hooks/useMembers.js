import { useCallback } from 'react';
import { useRecords, useRecordsById } from './useRecords';

/** Returns `getMemberName(memberId)`, which also names a member who is no longer on this phone. */
export function useGetMemberName() {
  const membersById = useRecordsById('member');
  return useCallback((id) => membersById[id]?.displayName ?? 'A former member', [membersById]);
}

/** True for an organization of one, which hides assignment and review. */
export function useIsSoloOrganization() {
  return useRecords('member').filter((member) => member.active).length <= 1;
}
