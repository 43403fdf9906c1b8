import { memo, useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { isRated } from '../../../domain/jhaSteps';
import { selectHazardIndex } from '../../store/jhaSelectors';
import { describeRating } from '../../utils/describeSteps';
import { formatCount } from '../../utils/formatCount';
import { findMatches } from '../../utils/matchIndex';
import { Card, Text } from '../common';
import { HazardScoreBadge } from '../jha/HazardScoreBadge';
import { RatingPicker } from '../risk/RatingPicker';
import { ControlsEditor } from './ControlsEditor';
import { MatchList } from './MatchList';
import { RatingExplanation } from './RatingExplanation';
import { SentenceField } from './SentenceField';

/** A match brings its rating and controls, but only where the hazard has none of its own. */
const mergeMatch = (hazard, match) => ({
  text: match.text,
  likelihood: hazard.likelihood ?? match.likelihood,
  severity: hazard.severity ?? match.severity,
  controls: hazard.controls.some((control) => control.trim()) ? hazard.controls : match.controls,
});

function HazardTextField({ hazard, onChange }) {
  const hazardIndex = useSelector(selectHazardIndex);
  const [isTyping, setIsTyping] = useState(false);
  const matches = isTyping ? findMatches(hazardIndex, hazard.text) : [];
  return (
    <>
      <SentenceField
        label="Hazard"
        placeholder="What could hurt someone?"
        hint={!isRated(hazard) && 'Fill in the rest, or leave it for the AI assessment.'}
        value={hazard.text}
        onChange={(text) => {
          setIsTyping(true);
          onChange({ text });
        }}
      />
      <MatchList
        title="Used before"
        icon="time-outline"
        matches={matches.map((match) => ({
          ...match,
          subtitle: `With its rating and ${formatCount(match.controls.length, 'control')}`,
        }))}
        onSelect={(match) => {
          setIsTyping(false);
          onChange(mergeMatch(hazard, match));
        }}
      />
    </>
  );
}

const HazardRating = memo(function HazardRating({ likelihood, severity, result, onChange }) {
  return (
    <>
      <RatingPicker likelihood={likelihood} severity={severity} onChange={onChange} />
      {result?.isRecognized && (
        <Card
          tone="info"
          title="AI rating"
          icon="sparkles"
          right={<HazardScoreBadge hazard={result} />}
        >
          <Text variant="secondary">{describeRating(result)}</Text>
          {result.explanation && <RatingExplanation result={result} />}
        </Card>
      )}
    </>
  );
});

/** The rating and the controls are memoized, so that typing the hazard's text renders neither. */
export function HazardEditor({ hazard, result, actions }) {
  const { id, likelihood, severity, controls } = hazard;
  const editHazard = useCallback((changes) => actions.editHazard(id, changes), [actions, id]);
  return (
    <>
      <HazardTextField hazard={hazard} onChange={editHazard} />
      <HazardRating
        likelihood={likelihood}
        severity={severity}
        result={result}
        onChange={editHazard}
      />
      <ControlsEditor controls={controls} result={result} onChange={editHazard} />
    </>
  );
}
