import { useMember } from '../../hooks/useMember';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';

/** Returns "You", "Anyone" or a name, or null in an organization of one. */
export function useAssigneeName(assigneeId) {
  const member = useMember();
  const getMemberName = useGetMemberName();
  if (useIsSoloOrganization()) return null;
  if (!assigneeId) return 'Anyone';
  return assigneeId === member.id ? 'You' : getMemberName(assigneeId);
}
