import { useHasPermission, useOrganization } from './useMember';

export const useIsOshaEnabled = () => Boolean(useOrganization()?.isOshaEnabled);

/** True for an admin of an organization that keeps OSHA records. */
export function useKeepsOshaRecords() {
  const canManageCases = useHasPermission('manageInjuryCases');
  return useIsOshaEnabled() && canManageCases;
}
