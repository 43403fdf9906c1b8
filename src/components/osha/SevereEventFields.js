import { SEVERE_EVENT_STYLES } from '../../config/osha';
import { createOptions } from '../../utils/createOptions';
import { Card, DateField, SelectField } from '../common';
import { bindListField } from './bindListField';

const OUTCOME_OPTIONS = createOptions(SEVERE_EVENT_STYLES);
const TIME_PROPS = { mode: 'datetime', isPastOnly: true };

export function SevereEventFields({ draft }) {
  const { severeEvents, incidentAt } = draft.values;
  const bindTime = (index, field) => ({
    ...TIME_PROPS,
    ...bindListField(draft, 'severeEvents', index, field),
  });

  function setOutcomes(outcomes) {
    const getEvent = (outcome) =>
      severeEvents.find((event) => event.outcome === outcome) ?? {
        outcome,
        occurredAt: outcome === 'fatality' ? null : incidentAt,
        learnedAt: null,
        reportedAt: null,
      };
    draft.setValues({ severeEvents: outcomes.map(getEvent) });
  }

  return (
    <>
      <SelectField
        isMultiple
        label="Severe outcomes"
        placeholder="None"
        hint="A death, hospital admission, amputation or loss of an eye."
        options={OUTCOME_OPTIONS}
        value={severeEvents.map(({ outcome }) => outcome)}
        onChange={setOutcomes}
      />
      {severeEvents.length > 0 && (
        <DateField
          label="Time of the incident"
          {...TIME_PROPS}
          {...draft.bindField('incidentAt')}
        />
      )}
      {severeEvents.map(({ outcome }, index) => (
        <Card key={outcome} title={SEVERE_EVENT_STYLES[outcome].label}>
          <DateField label="When it happened" {...bindTime(index, 'occurredAt')} />
          <DateField label="When the company learned of it" {...bindTime(index, 'learnedAt')} />
          <DateField
            isClearable
            label="When you told OSHA"
            placeholder="Not yet"
            hint="Your own note. Midrail sends nothing to OSHA."
            {...bindTime(index, 'reportedAt')}
          />
        </Card>
      ))}
    </>
  );
}
