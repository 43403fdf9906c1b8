import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isRated } from '../../../domain/jhaSteps';
import { getHazardResult } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { selectHazardIndex } from '../../store/jhaSelectors';
import { formatCount } from '../../utils/formatCount';
import { findMatches } from '../../utils/matchIndex';
import { Button, ButtonRow, Card, Sheet, Text, TextLink } from '../common';
import { describeRating } from '../../utils/describeSteps';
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

function HazardEditor({ hazard, result, onChange, onRemove }) {
  return (
    <>
      <HazardTextField hazard={hazard} onChange={onChange} />
      <RatingPicker likelihood={hazard.likelihood} severity={hazard.severity} onChange={onChange} />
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
      <ControlsEditor
        hazard={hazard}
        result={result}
        onChange={(controls) => onChange({ controls })}
      />
      <TextLink
        align="center"
        tone="danger"
        icon="trash-outline"
        title="Remove hazard"
        onPress={onRemove}
      />
    </>
  );
}

/** Edits the hazard `hazardId` in place, so that closing the sheet or the app loses nothing. */
export function HazardSheet({ steps, hazardId, assessment, actions }) {
  const step = steps.find(({ hazards }) => hazards.some(({ id }) => id === hazardId));
  if (!step) return null;
  const hazard = step.hazards.find(({ id }) => id === hazardId);

  function closeSheet() {
    actions.removeBlankEntries();
    actions.openHazard(null);
  }

  function addAnotherHazard() {
    actions.removeBlankEntries();
    actions.openHazard(actions.addHazard(step.id));
  }

  return (
    <Sheet
      title={`Hazard in step ${steps.indexOf(step) + 1}`}
      onClose={closeSheet}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            title="Add another"
            isDisabled={!hazard.text.trim() || step.hazards.length >= LIMITS.hazardsPerStep}
            onPress={addAnotherHazard}
          />
          <Button title="Done" onPress={closeSheet} />
        </ButtonRow>
      }
    >
      <HazardEditor
        key={hazard.id}
        hazard={hazard}
        result={getHazardResult(assessment, hazard)}
        onChange={(changes) => actions.editHazard(hazard.id, changes)}
        onRemove={() => actions.removeHazard(step.id, hazard.id)}
      />
    </Sheet>
  );
}
