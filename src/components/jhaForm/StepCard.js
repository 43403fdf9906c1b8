import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { countSuggestions } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { spacing, TOUCH_TARGET } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Avatar, Card, Icon, Row, RowContent, TextField, Touchable } from '../common';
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

function StepHeading({ step, number, isExpanded, error, onPress }) {
  const title = step.description.trim() || 'Untitled step';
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
        title={title}
        {...summary}
      />
    </Touchable>
  );
}

/** Memoized, so that typing in one step renders no other. */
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

  return (
    <View onLayout={(event) => onHeightChange(step.id, event.nativeEvent.layout.height)}>
      <Card style={styles.card}>
        <Row gap="none" style={styles.header}>
          {isExpanded && isDescribing ? (
            <Row flex gap="md" style={styles.editor}>
              <Avatar label={number} size={28} isFilled />
              <View style={styles.field}>
                <TextField
                  isLabelHidden
                  autoFocus
                  label={`Step ${number}`}
                  placeholder="What is done?"
                  maxLength={LIMITS.sentenceLength}
                  value={step.description}
                  error={isBlank ? error : undefined}
                  onChange={(description) => actions.describeStep(step.id, description)}
                  onSubmitEditing={() => setIsDescribing(isBlank)}
                />
              </View>
            </Row>
          ) : (
            <StepHeading
              step={step}
              number={number}
              isExpanded={isExpanded}
              error={error}
              onPress={() => actions.toggleStep(step.id)}
            />
          )}
          <Sortable.Handle>
            <View testID={`step-handle-${number}`} style={styles.handle}>
              <Icon name="reorder-three" size={26} />
            </View>
          </Sortable.Handle>
        </Row>
        {isExpanded && (
          <>
            <StepHazards
              step={step}
              showsProblems={Boolean(error)}
              assessment={assessment}
              actions={actions}
            />
            <StepToolbar
              step={step}
              index={index}
              isLast={isLast}
              actions={actions}
              onDescribe={() => setIsDescribing(!isDescribing || isBlank)}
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
  editor: { paddingVertical: spacing.sm },
  field: { flex: 1 },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
