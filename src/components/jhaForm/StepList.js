import { createContext, useContext, useMemo } from 'react';
import Sortable from 'react-native-sortables';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { findProblemMessage } from './stages';
import { StepCard } from './StepCard';
import { useScrollToStep } from './useScrollToStep';

// The grid renders changed items one commit late, which would move a text field's cursor. So it
// holds only IDs, and each card reads its step from this context.
const StepListContext = createContext(null);

function StepListItem({ stepId }) {
  const { steps, problems, assessment, disclosure, actions, setHeight } =
    useContext(StepListContext);
  const index = steps.findIndex(({ id }) => id === stepId);
  if (index === -1) return null;
  return (
    <StepCard
      step={steps[index]}
      index={index}
      isLast={index === steps.length - 1}
      isExpanded={disclosure.expandedIds.includes(stepId)}
      error={findProblemMessage(problems, `steps.${index}`)}
      assessment={assessment}
      actions={actions}
      onHeightChange={setHeight}
    />
  );
}

const renderItem = ({ item }) => <StepListItem stepId={item} />;

export function StepList({ scrollRef, ...listProps }) {
  const { steps, disclosure, actions } = listProps;
  const { haptics } = useServices();
  const setHeight = useScrollToStep(scrollRef, steps, disclosure.scrollTarget);
  const serializedIds = JSON.stringify(steps.map(({ id }) => id));

  const grid = useMemo(
    () => (
      <Sortable.Grid
        customHandle
        data={JSON.parse(serializedIds)}
        renderItem={renderItem}
        rowGap={spacing.gap}
        scrollableRef={scrollRef}
        overDrag="vertical"
        reorderTriggerOrigin="touch"
        itemsLayoutTransitionMode="reorder"
        activeItemScale={1.02}
        dragActivationDelay={0}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptics.notifySelection()}
        onDragEnd={({ fromIndex, toIndex }) => actions.moveStep(fromIndex, toIndex)}
      />
    ),
    [serializedIds, scrollRef, haptics, actions],
  );

  return <StepListContext value={{ ...listProps, setHeight }}>{grid}</StepListContext>;
}
