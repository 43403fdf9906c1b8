import { MAX_CREW_SIZE } from '../../../domain/prediction';
import { JOB_TYPE_STYLES, SHIFT_STYLES, WEATHER_STYLES } from '../../config/prediction';
import { createOptions } from '../../utils/createOptions';
import {
  ChipField,
  ListGroup,
  SegmentedControl,
  SelectField,
  StepperField,
  SwitchRow,
} from '../common';
import { SiteField } from '../pickers/SiteField';

const JOB_TYPE_OPTIONS = createOptions(JOB_TYPE_STYLES);
const WEATHER_OPTIONS = createOptions(WEATHER_STYLES);
const SHIFT_OPTIONS = createOptions(SHIFT_STYLES);

export function PredictorFields({ bindField }) {
  return (
    <>
      <SiteField {...bindField('siteId')} />
      <SelectField
        label="Job type"
        icon="hammer-outline"
        options={JOB_TYPE_OPTIONS}
        {...bindField('jobType')}
      />
      <StepperField label="Crew size" min={1} max={MAX_CREW_SIZE} {...bindField('crewSize')} />
      <ChipField label="Weather" options={WEATHER_OPTIONS} {...bindField('weather')} />
      <SegmentedControl label="Shift" options={SHIFT_OPTIONS} {...bindField('shift')} />
      <ListGroup>
        <SwitchRow
          title="New workers"
          subtitle="Someone is in their first month"
          {...bindField('hasNewWorkers')}
        />
      </ListGroup>
    </>
  );
}
