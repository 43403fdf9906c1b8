import { addDays } from '../../../domain/dates';
import { LIMITS } from '../../../domain/limits';
import { ABSENCE_KINDS } from '../../../domain/osha/dayCounts';
import { ABSENCE_STYLES } from '../../config/osha';
import { Button, ButtonRow, Card, DateField, Field, TextLink } from '../common';
import { bindListField } from './bindListField';

function AbsenceCard({ draft, index }) {
  const { absences } = draft.values;
  const { label, icon, startLabel, returnLabel } = ABSENCE_STYLES[absences[index].kind];
  const removeAbsence = () =>
    draft.setValues({ absences: absences.filter((absence) => absence !== absences[index]) });
  return (
    <Card
      title={label}
      icon={icon}
      right={
        <TextLink
          tone="danger"
          title="Remove"
          label={`Remove ${label.toLowerCase()}`}
          onPress={removeAbsence}
        />
      }
    >
      <DateField label={startLabel} {...bindListField(draft, 'absences', index, 'startDate')} />
      <DateField
        isClearable
        label={returnLabel}
        placeholder="Not yet"
        {...bindListField(draft, 'absences', index, 'returnDate')}
      />
    </Card>
  );
}

export function AbsenceFields({ draft }) {
  const { absences, injuryDate } = draft.values;

  function addAbsence(kind) {
    const startDate = absences.at(-1)?.returnDate ?? addDays(injuryDate, 1);
    draft.setValues({ absences: [...absences, { kind, startDate, returnDate: null }] });
  }

  return (
    <>
      <Field
        label="Did they miss work, or change duties?"
        hint="From the day after the injury, weekends included. Follow the clinician’s advice, even if they came back sooner."
      >
        <ButtonRow>
          {ABSENCE_KINDS.map((kind) => (
            <Button
              key={kind}
              isCompact
              variant="secondary"
              icon="add"
              title={ABSENCE_STYLES[kind].label}
              label={`Add ${ABSENCE_STYLES[kind].label.toLowerCase()}`}
              isDisabled={absences.length >= LIMITS.absencesPerCase}
              onPress={() => addAbsence(kind)}
            />
          ))}
        </ButtonRow>
      </Field>
      {absences.map((_absence, index) => (
        <AbsenceCard key={index} draft={draft} index={index} />
      ))}
    </>
  );
}
