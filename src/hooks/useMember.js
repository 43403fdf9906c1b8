import { useSelector } from 'react-redux';
import { hasPermission } from '../../domain/permissions';
import { selectMember, selectOrganization } from '../store/slices/recordsSlice';

export const useMember = () => useSelector(selectMember);

export const useOrganization = () => useSelector(selectOrganization);

/** `permission` is a key of the table in domain/permissions.js. */
export function useHasPermission(permission) {
  const member = useMember();
  return member !== null && hasPermission(member, permission);
}
