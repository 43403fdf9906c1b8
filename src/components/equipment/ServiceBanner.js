import { canReturnToService } from '../../../domain/equipment';
import { useInspections } from '../../hooks/useInspections';
import { useUnsentCreation } from '../../hooks/useUnsentCreation';
import { Banner } from '../common';

function describeNextStep(equipment, isFailureUnsent) {
  if (isFailureUnsent) {
    return 'It failed an inspection that isn’t sent yet, so only this phone knows. Tag it out and tell a supervisor.';
  }
  return canReturnToService(equipment)
    ? 'It stays out of service until an admin returns it.'
    : 'It failed an inspection. After repair it needs a passing one, then an admin returns it to service.';
}

/** Tells whoever opens an out-of-service item not to use it, and what happens next. */
export function ServiceBanner({ equipment }) {
  const latestFailure = useInspections(equipment.id).find(({ result }) => result === 'fail');
  const isFailureUnsent = Boolean(useUnsentCreation(latestFailure?.id));
  if (equipment.status !== 'out_of_service') return null;
  return (
    <Banner
      tone="danger"
      title="Do not use"
      message={describeNextStep(equipment, isFailureUnsent)}
    />
  );
}
