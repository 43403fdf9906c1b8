import { canReturnToService } from '../../../domain/equipment';
import { Banner } from '../common';

/** Tells whoever opens an out-of-service item not to use it, and what happens next. */
export function ServiceBanner({ equipment }) {
  if (equipment.status !== 'out_of_service') return null;
  return (
    <Banner
      tone="danger"
      title="Do not use"
      message={
        canReturnToService(equipment)
          ? 'It stays out of service until an admin returns it.'
          : 'It failed an inspection. After repair it needs a passing one, then an admin returns it to service.'
      }
    />
  );
}
