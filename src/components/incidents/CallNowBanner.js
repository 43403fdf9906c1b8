import { useHasPermission } from '../../hooks/useMember';
import { Banner } from '../common';

/** Shown for a death, a hospital admission, or the loss of a body part or an eye. */
export function CallNowBanner() {
  const reportsToRegulator = useHasPermission('manageInjuryCases');
  return (
    <Banner
      tone="danger"
      icon="call"
      title={reportsToRegulator ? 'Call your safety regulator now' : 'Call your supervisor now'}
      message="Get emergency help first. This may have to be reported to the authorities within hours, so don’t wait for the app."
    />
  );
}
