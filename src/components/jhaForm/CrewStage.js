import { useState } from 'react';
import { countSignatures, createMemberEntry, getCrewKey } from '../../../domain/jhaCrew';
import { findStepsProblems } from '../../../domain/jhaProblems';
import { countSuggestions } from '../../../domain/jhaSuggestions';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useMember } from '../../hooks/useMember';
import { useServices } from '../../hooks/useServices';
import {
  Avatar,
  Banner,
  Button,
  Card,
  CheckboxRow,
  EmptyState,
  ListGroup,
  Screen,
  SectionHeader,
  Text,
  TextLink,
} from '../common';
import { BriefingCard } from './BriefingCard';
import { CrewSheet } from './CrewSheet';
import { describeProblem, findProblemMessage } from './stages';

function describeMissingSignatures(crew) {
  const names = crew.filter((entry) => !entry.signedAt).map((entry) => entry.name);
  if (names.length === 1) return `${names[0]} still needs to sign`;
  return names.length > 1 ? `${names.length} people still need to sign` : 'Everyone has signed';
}

function SigningStatus({ crew, error }) {
  const status = crew.length > 0 && describeMissingSignatures(crew);
  if (error) return <Banner tone="danger" title={error} message={status} />;
  if (!status) return null;
  return (
    <Text variant="secondary" align="center" aria-live="polite">
      {status}
    </Text>
  );
}

function StepsWarning({ steps, hasSuggestions, onPress }) {
  const [problem] = findStepsProblems(steps);
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      title="Finish the steps before signing"
      message={describeProblem(hasSuggestions ? { code: 'suggestion_not_accepted' } : problem)}
      onPress={onPress}
    />
  );
}

function SignatureList({ draft, isDisabled, showsProblems }) {
  const { clock, haptics } = useServices();
  const { siteId, crew } = draft.values;
  const formatSiteTime = useFormatSiteTime(siteId);

  function setSigned(index, isSigned) {
    const signedAt = isSigned ? clock.now().toISOString() : null;
    haptics.notifySelection();
    draft.setValues((values) => ({
      crew: values.crew.map((entry, otherIndex) =>
        otherIndex === index ? { ...entry, signedAt } : entry,
      ),
    }));
  }

  return (
    <ListGroup>
      {crew.map((entry, index) => (
        <CheckboxRow
          key={getCrewKey(entry)}
          isTrailing
          tone="success"
          left={<Avatar name={entry.name} />}
          title={entry.name}
          subtitle={
            entry.signedAt ? `Signed · ${formatSiteTime(entry.signedAt)}` : 'Not signed yet'
          }
          subtitleTone={showsProblems && !entry.signedAt ? 'danger' : undefined}
          isChecked={Boolean(entry.signedAt)}
          isDisabled={isDisabled}
          onChange={(isSigned) => setSigned(index, isSigned)}
        />
      ))}
    </ListGroup>
  );
}

export function CrewStage({ draft, problems, onNext, onFixSteps, screenProps }) {
  const member = useMember();
  const [isChoosing, setIsChoosing] = useState(false);
  const { siteId, steps, crew } = draft.values;
  const hasSuggestions = countSuggestions(steps) > 0;
  const error = findProblemMessage(problems, 'crew');
  const hasCrew = crew.length > 0;
  const openSheet = () => setIsChoosing(true);

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <SigningStatus crew={crew} error={error} />
          <Button title="Submit JHA" onPress={onNext} />
        </>
      }
    >
      <StepsWarning steps={steps} hasSuggestions={hasSuggestions} onPress={onFixSteps} />
      <BriefingCard steps={steps} />
      <SectionHeader
        title={hasCrew ? `Crew · ${countSignatures(crew)} of ${crew.length} signed` : 'Crew'}
        right={hasCrew && <TextLink icon="person-add" title="Add or remove" onPress={openSheet} />}
      />
      {hasCrew ? (
        <>
          <SignatureList draft={draft} isDisabled={hasSuggestions} showsProblems={Boolean(error)} />
          <Text variant="secondary">
            Each person ticks their own box. Changing a step, hazard or control asks everyone to
            sign again.
          </Text>
        </>
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="people"
            title="Who is doing this job?"
            action={{ title: 'Add crew', icon: 'person-add', onPress: openSheet }}
            secondaryAction={{
              title: 'Only me',
              onPress: () => draft.setValues({ crew: [createMemberEntry(member)] }),
            }}
          />
        </Card>
      )}
      {isChoosing && (
        <CrewSheet
          siteId={siteId}
          crew={crew}
          onChange={(nextCrew) => draft.setValues({ crew: nextCrew })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
