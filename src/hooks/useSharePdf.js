import { showToast } from '../components/common';
import { formatDateTime } from '../utils/siteTime';
import { useOrganization } from './useMember';
import { useServices } from './useServices';
import { useSiteTimeZone } from './useSiteTime';

/**
 * Returns `sharePdf(buildDocument)`. `buildDocument(imprint)` returns a result of `createDocument`
 * or a promise of one. A failure is shown as a toast.
 */
export function useSharePdf(siteId) {
  const services = useServices();
  const organization = useOrganization();
  const timeZone = useSiteTimeZone(siteId);

  return async function sharePdf(buildDocument) {
    const printedAt = formatDateTime(services.clock.now(), timeZone);
    try {
      const imprint = { organizationName: organization.name, printedAt };
      await services.sharePdf(await buildDocument(imprint));
    } catch {
      showToast({ tone: 'danger', title: 'Couldn’t make the PDF. Try again.' });
    }
  };
}
