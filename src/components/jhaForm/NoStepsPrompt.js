import { useState } from 'react';
import { useJhaTemplates } from '../../hooks/useJhas';
import { describeSteps } from '../../utils/describeSteps';
import { Banner, EmptyState, OptionSheet } from '../common';

export function NoStepsPrompt({ error, onAddStep, onUseSteps }) {
  const { ownTemplates, starters } = useJhaTemplates();
  const [isChoosing, setIsChoosing] = useState(false);
  const templates = [...ownTemplates, ...starters];
  return (
    <>
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <EmptyState
        icon="list"
        tone="info"
        title="Break the job into steps"
        message="List them in order, then say what could hurt someone in each."
        action={{ title: 'Add step', icon: 'add', onPress: onAddStep }}
        secondaryAction={{ title: 'Use a template', onPress: () => setIsChoosing(true) }}
      />
      <OptionSheet
        isVisible={isChoosing}
        title="Use a template"
        options={templates.map(({ id, name, steps }) => ({
          value: id,
          label: name,
          description: describeSteps(steps),
        }))}
        onChange={(id) => onUseSteps(templates.find((template) => template.id === id).steps)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
