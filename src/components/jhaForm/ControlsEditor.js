import { Fragment, memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { isSameText, listUnusedControls } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { selectControlIndex } from '../../store/jhaSelectors';
import { findMatches } from '../../utils/matchIndex';
import { Button, Field, IconButton } from '../common';
import { describeControl } from './describeControl';
import { MatchList } from './MatchList';
import { SentenceField } from './SentenceField';

/** `onChange` receives `{ controls }`. */
export const ControlsEditor = memo(function ControlsEditor({ controls, result, onChange }) {
  const controlIndex = useSelector(selectControlIndex);
  const [typedIndex, setTypedIndex] = useState(null);
  const canAddControl = controls.length < LIMITS.controlsPerHazard;
  const suggestions =
    result?.isRecognized && canAddControl ? listUnusedControls({ controls }, result) : [];

  const isUnused = ({ text }) => !controls.some((control) => isSameText(control, text));

  const addControl = (text) => onChange({ controls: [...controls, text] });

  function setControl(index, text) {
    setTypedIndex(index);
    onChange({
      controls: controls.map((control, otherIndex) => (otherIndex === index ? text : control)),
    });
  }

  function removeControl(index) {
    setTypedIndex(null);
    onChange({ controls: controls.filter((_control, otherIndex) => otherIndex !== index) });
  }

  return (
    <Field
      label="Controls"
      hint="Best first: remove the hazard, swap it, guard it, change the method, then wear protection."
    >
      {controls.map((control, index) => (
        <Fragment key={index}>
          <SentenceField
            isLabelHidden
            label={`Control ${index + 1}`}
            placeholder="How will you prevent it?"
            value={control}
            onChange={(text) => setControl(index, text)}
            accessory={
              <IconButton
                tone="neutral"
                icon="close"
                label={`Remove control ${index + 1}`}
                onPress={() => removeControl(index)}
              />
            }
          />
          {typedIndex === index && (
            <MatchList
              title="Used before"
              icon="time-outline"
              matches={findMatches(controlIndex, control, isUnused)}
              onSelect={({ text }) => setControl(index, text)}
            />
          )}
        </Fragment>
      ))}
      <Button
        isCompact
        variant="secondary"
        icon="add"
        title={canAddControl ? 'Add control' : `${LIMITS.controlsPerHazard} controls is the limit`}
        isDisabled={!canAddControl}
        onPress={() => addControl('')}
      />
      <MatchList
        title="More from the AI"
        icon="sparkles"
        matches={suggestions.map((control) => ({ ...control, subtitle: describeControl(control) }))}
        onSelect={({ text }) => addControl(text)}
      />
    </Field>
  );
});
