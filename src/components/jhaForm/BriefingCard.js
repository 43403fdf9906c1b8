import { useState } from 'react';
import { rankHazards } from '../../../domain/jhaSteps';
import { Button, Card, RowContent, Sheet, TextLink } from '../common';
import { HazardScoreBadge } from '../jha/HazardScoreBadge';
import { StepsSummary } from '../jha/StepsSummary';

const LISTED_HAZARD_COUNT = 3;

/** The job's worst hazards, with the whole plan one tap away. */
export function BriefingCard({ steps }) {
  const [isOpen, setIsOpen] = useState(false);
  const hazards = rankHazards(steps);
  if (hazards.length === 0) return null;
  return (
    <Card title="Read out before signing">
      {hazards.slice(0, LISTED_HAZARD_COUNT).map((hazard) => (
        <RowContent
          key={hazard.id}
          title={hazard.text}
          titleVariant="strong"
          right={<HazardScoreBadge hazard={hazard} />}
        />
      ))}
      <TextLink
        title={
          hazards.length > LISTED_HAZARD_COUNT
            ? `All ${hazards.length} hazards and controls`
            : 'All steps and controls'
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="Hazards and controls"
        onClose={() => setIsOpen(false)}
        footer={<Button title="Done" onPress={() => setIsOpen(false)} />}
      >
        <StepsSummary steps={steps} />
      </Sheet>
    </Card>
  );
}
