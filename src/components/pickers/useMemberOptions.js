import { useMemo } from 'react';
import { canAccessSite } from '../../../domain/permissions';
import { ROLE_LABELS } from '../../config/roles';
import { useRecords } from '../../hooks/useRecords';
import { compareNames } from '../../utils/compare';
import { Avatar } from '../common';

/** Returns an option for each active member of the site, and for whoever `value` already names. */
export function useMemberOptions(siteId, value) {
  const members = useRecords('member');
  return useMemo(() => {
    const selectedIds = [value].flat();
    const isAvailable = (member) => member.active && (!siteId || canAccessSite(member, siteId));
    return members
      .filter((member) => isAvailable(member) || selectedIds.includes(member.id))
      .sort((left, right) => compareNames(left.displayName, right.displayName))
      .map((member) => ({
        value: member.id,
        label: member.displayName,
        description: member.active ? ROLE_LABELS[member.role] : 'Deactivated',
        left: <Avatar name={member.displayName} />,
      }));
  }, [members, siteId, value]);
}
