import { JOB_TYPE_STYLES, SHIFT_STYLES, WEATHER_STYLES } from '../../config/prediction';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/joinDetails';
import { ListGroup, ListRow, TextLink } from '../common';

export function JobSummary({ job, onEdit }) {
  const site = useRecord('site', job.siteId);
  return (
    <ListGroup>
      <ListRow
        icon="business-outline"
        title={joinDetails(site?.name, JOB_TYPE_STYLES[job.jobType].label)}
        subtitle={joinDetails(
          `Crew of ${job.crewSize}`,
          SHIFT_STYLES[job.shift].label,
          WEATHER_STYLES[job.weather].label,
          job.hasNewWorkers && 'New workers',
        )}
        trailing={<TextLink align="right" title="Edit" onPress={onEdit} />}
      />
    </ListGroup>
  );
}
