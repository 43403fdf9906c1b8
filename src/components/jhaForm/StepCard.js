import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { countSuggestions } from '../../../domain/jhaSuggestions';
import { UNTITLED_STEP } from '../../config/jhas';
import { spacing, TOUCH_TARGET } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Avatar, Card, Icon, Row, RowContent, Touchable } from '../common';
import { SentenceField } from './SentenceField';
import { StepHazards } from './StepHazards';
import { StepToolbar } from './StepToolbar';

function summarizeStep(step, error) {
  const suggestionCount = countSuggestions([step]);
  if (error) return { subtitle: error, subtitleTone: 'danger' };
  if (suggestionCount === 0) return { subtitle: formatCount(step.hazards.length, 'hazard') };
  return {
    subtitle: `${formatCount(suggestionCount, 'suggestion')} to check`,
    subtitleIcon: 'sparkles',
    subtitleTone: 'info',
  };
}

function StepHeading({ step, number, isExpanded, isDescribing, error, onPress }) {
  const title = step.description.trim() || UNTITLED_STEP;
  const summary = isExpanded ? {} : summarizeStep(step, error);
  return (
    <Touchable
      label={`Step ${number}: ${title}`}
      accessibilityHint={summary.subtitle}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.heading}
    >
      <RowContent
        left={<Avatar label={number} size={28} isFilled={isExpanded} />}
        title={isExpanded && isDescribing ? 'Description' : title}
        {...summary}
      />
    </Touchable>
  );
}

/** Memoized, as are its hazards and toolbar, so that typing in a step renders little else. */
export const StepCard = memo(function StepCard({
  step,
  index,
  isLast,
  isExpanded,
  error,
  assessment,
  actions,
  onHeightChange,
}) {
  const number = index + 1;
  const isBlank = step.description.trim() === '';
  const [isDescribing, setIsDescribing] = useState(isBlank);
  if (isDescribing && !isExpanded && !isBlank) setIsDescribing(false);
  const endDescribing = useCallback(() => setIsDescribing(isBlank), [isBlank]);
  const toggleDescribing = useCallback(
    () => setIsDescribing((wasDescribing) => !wasDescribing || isBlank),
    [isBlank],
  );

  return (
    <View onLayout={(event) => onHeightChange(step.id, event.nativeEvent.layout.height)}>
      <Card style={styles.card}>
        <Row gap="none" style={styles.header}>
          <StepHeading
            step={step}
            number={number}
            isExpanded={isExpanded}
            isDescribing={isDescribing}
            error={error}
            onPress={() => actions.toggleStep(step.id)}
          />
          <Sortable.Handle>
            <View testID={`step-handle-${number}`} style={styles.handle}>
              <Icon name="reorder-three" size={26} />
            </View>
          </Sortable.Handle>
        </Row>
        {isExpanded && (
          <>
            {isDescribing && (
              <SentenceField
                isLabelHidden
                autoFocus
                label={`Step ${number}`}
                placeholder="What is done?"
                value={step.description}
                error={isBlank ? error : undefined}
                onChange={(description) => actions.describeStep(step.id, description)}
                onSubmitEditing={endDescribing}
              />
            )}
            <StepHazards
              stepId={step.id}
              hazards={step.hazards}
              showsProblems={Boolean(error)}
              assessment={assessment}
              actions={actions}
            />
            <StepToolbar
              stepId={step.id}
              hazardCount={step.hazards.length}
              hasDescription={!isBlank}
              index={index}
              isLast={isLast}
              actions={actions}
              onDescribe={toggleDescribing}
              onAddHazard={endDescribing}
            />
          </>
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.xs },
  header: { marginRight: -spacing.gap },
  heading: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
