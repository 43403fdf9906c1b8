import {
  hasSevereOutcome,
  involvesInjury,
  isInjuryImplied,
  SEVERE_OUTCOMES,
} from '../../../domain/entities/incident';
import { SEVERE_OUTCOME_LABELS } from '../../config/incidents';
import { CheckboxRow, Field, ListGroup, SegmentedControl, useField } from '../common';
import { CallNowBanner } from './CallNowBanner';

const INJURY_OPTIONS = [
  { value: true, label: 'Yes', tone: 'danger' },
  { value: false, label: 'No' },
];

const isInjuryAsked = ({ type }) => type !== null && !isInjuryImplied(type);

/** The server accepts a report without these answers; the form asks for them. */
export function findUnansweredInjuryQuestions(values) {
  if (isInjuryAsked(values) && values.injury === null)
    return [{ path: 'injury', code: 'required' }];
  const isOutcomeMissing = involvesInjury(values) && values.severeOutcomes === null;
  return isOutcomeMissing ? [{ path: 'severeOutcomes', code: 'required' }] : [];
}

function SevereOutcomeField({ name, value, onChange }) {
  const { clearError } = useField({ name });

  function changeValue(outcomes) {
    clearError();
    onChange(outcomes);
  }

  function setOutcome(changedOutcome, isChecked) {
    const outcomes = SEVERE_OUTCOMES.filter((outcome) =>
      outcome === changedOutcome ? isChecked : value?.includes(outcome),
    );
    changeValue(outcomes.length > 0 ? outcomes : null);
  }

  return (
    <Field label="Did any of these happen?" name={name}>
      <ListGroup>
        {SEVERE_OUTCOMES.map((outcome) => (
          <CheckboxRow
            key={outcome}
            tone="danger"
            title={SEVERE_OUTCOME_LABELS[outcome]}
            isChecked={value?.includes(outcome)}
            onChange={(isChecked) => setOutcome(outcome, isChecked)}
          />
        ))}
        <CheckboxRow
          title="None of these"
          isChecked={value?.length === 0}
          onChange={(isChecked) => changeValue(isChecked ? [] : null)}
        />
      </ListGroup>
    </Field>
  );
}

export function InjuryQuestions({ draft: { values, bindField } }) {
  return (
    <>
      {isInjuryAsked(values) && (
        <SegmentedControl
          label="Was anyone hurt?"
          options={INJURY_OPTIONS}
          {...bindField('injury')}
        />
      )}
      {involvesInjury(values) && <SevereOutcomeField {...bindField('severeOutcomes')} />}
      {hasSevereOutcome(values) && <CallNowBanner />}
    </>
  );
}
