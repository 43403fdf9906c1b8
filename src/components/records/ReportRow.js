import { useRecord } from '../../hooks/useRecords';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSiteTime';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeDate, getSiteDate } from '../../utils/siteTime';
import { Badge, Row, StripeRow } from '../common';
import { ReportSyncBadge } from './ReportSyncBadge';

// A title is a sentence, so a wide badge wraps below it instead of truncating it further.
const MIN_TITLE_WIDTH = 140;

/** An observation or an incident in a list. `time` is an instant, shown as the site's date. */
export function ReportRow({ record, category, time, badge, isSiteShown, ...rowProps }) {
  const site = useRecord('site', record.siteId);
  const timeZone = useSiteTimeZone(record.siteId);
  const date = formatRelativeDate(getSiteDate(time, timeZone), useSiteDate(record.siteId));
  return (
    <StripeRow
      titleVariant="strong"
      titleLineCount={3}
      minTextWidth={MIN_TITLE_WIDTH}
      isSubtitleWide
      subtitle={joinDetails(category, date, isSiteShown && site?.name)}
      subtitleIcon={record.photoKeys.length > 0 ? 'camera' : undefined}
      right={<Badge {...badge} />}
      {...rowProps}
    >
      {record.syncState && (
        <Row>
          <ReportSyncBadge record={record} />
        </Row>
      )}
    </StripeRow>
  );
}
