import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useRecord } from '../../hooks/useRecords';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { Badge, Stack, StripeRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

/** An observation or an incident in a list. `time` is an instant, shown in the site's zone. */
export function ReportRow({ record, category, time, badge, isSiteShown, ...rowProps }) {
  const site = useRecord('site', record.siteId);
  const formatSiteTime = useFormatSiteTime(record.siteId);
  const photoCount = record.photoKeys.length;
  return (
    <StripeRow
      titleLineCount={2}
      subtitle={joinDetails(
        category,
        formatSiteTime(time),
        isSiteShown && site?.name,
        photoCount > 0 && formatCount(photoCount, 'photo'),
      )}
      right={
        <Stack gap="xs" align="flex-end">
          <Badge {...badge} />
          <SyncStateBadge record={record} />
        </Stack>
      }
      {...rowProps}
    />
  );
}
