import { Button, ButtonRow, Screen, SectionHeader } from '../../components/common';
import { JhaSummary } from '../../components/jha/JhaSummary';
import { ReviewButton } from '../../components/jha/ReviewButton';
import { SaveTemplateLink } from '../../components/jha/SaveTemplateLink';
import { SignerList } from '../../components/jha/SignerList';
import { StepsSummary } from '../../components/jha/StepsSummary';
import { TrackHazardLink } from '../../components/jha/TrackHazardLink';
import { DeleteRecordButton } from '../../components/records/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { OlderRecordBanner } from '../../components/records/OlderRecordBanner';
import { ShareRecordButton } from '../../components/records/ShareRecordButton';
import { useCanReviewJhas, useGetRepeatValues } from '../../hooks/useJhas';
import { useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';

export function JhaDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const jha = useRecord('jha', id);
  const canReview = useCanReviewJhas();
  const getRepeatValues = useGetRepeatValues();
  const syncNow = useSyncNow();
  if (!jha) return <MissingRecordScreen title="JHA" noun="JHA" />;

  // A link can outlive a submission: discarding a rejected JHA restores its synced draft.
  if (jha.status === 'draft') {
    const openForm = () => navigation.replace('JhaForm', { id });
    return (
      <Screen title="JHA" footer={<Button title="Continue draft" onPress={openForm} />}>
        <JhaSummary jha={jha} />
        {jha.steps.length > 0 && <SectionHeader title="Steps" />}
        <StepsSummary steps={jha.steps} />
      </Screen>
    );
  }

  const isReviewDue = canReview && !jha.isOlder && jha.status === 'submitted';
  return (
    <Screen
      title="JHA"
      right={<ShareRecordButton entity="jha" record={jha} />}
      onRefresh={syncNow}
      footer={
        <ButtonRow>
          <Button
            variant={isReviewDue ? 'secondary' : 'primary'}
            icon="repeat"
            title="Repeat"
            onPress={() => navigation.push('JhaForm', { initialValues: getRepeatValues(jha) })}
          />
          {isReviewDue && <ReviewButton jha={jha} />}
        </ButtonRow>
      }
    >
      <OlderRecordBanner record={jha} />
      <JhaSummary jha={jha} />
      <SectionHeader title="Steps" />
      <StepsSummary
        steps={jha.steps}
        renderHazardAction={(hazard) => <TrackHazardLink siteId={jha.siteId} hazard={hazard} />}
      />
      <SignerList jha={jha} />
      <SaveTemplateLink jha={jha} />
      <DeleteRecordButton entity="jha" id={id} noun="JHA" />
    </Screen>
  );
}
