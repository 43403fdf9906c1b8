import { getEntityDisplay } from '../../config/entities';
import { formatCount } from '../../utils/formatCount';
import { Banner } from '../common';
import { useHandoverCounts } from './useHandoverCounts';

const describeCount = ([entity, count]) =>
  formatCount(count, getEntityDisplay(entity).label.toLowerCase());

/** Warns of the open work at the sites that `changedMember` no longer has. */
export function HandoverBanner({ changedMember, isViewer }) {
  const counts = useHandoverCounts(changedMember);
  if (counts.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={
        isViewer
          ? 'Your open work at other sites becomes unassigned'
          : 'Their open work at other sites comes to you'
      }
      message={counts.map(describeCount).join(', ')}
    />
  );
}
