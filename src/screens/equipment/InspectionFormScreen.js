import { useState } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { InspectionForm } from '../../components/equipment/InspectionForm';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useInspectionDraft } from '../../hooks/useInspections';
import { useIsLoadingRecords, useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';

function MissingTaskItemScreen() {
  const syncNow = useSyncNow();
  return (
    <Screen title="Inspect" onRefresh={syncNow}>
      <EmptyState
        icon="construct-outline"
        title="This task’s item isn’t here"
        message="It may have been moved or deleted. A supervisor can change or remove the task with Edit on the Tasks tab."
      />
    </Screen>
  );
}

/**
 * Route parameters: `id` of a draft to continue, or `initialValues` with an `equipmentId`. Every
 * field of `initialValues` reaches the record.
 */
export function InspectionFormScreen({ route }) {
  const { id, initialValues } = route.params;
  // Kept in state, because submitting deletes the draft while this screen is still open.
  const [resumedDraft] = useState(useInspectionDraft(initialValues, id));
  const equipment = useRecord('equipment', (resumedDraft?.values ?? initialValues)?.equipmentId);
  const isLoading = useIsLoadingRecords();
  if (!equipment && initialValues?.taskLink && !isLoading) return <MissingTaskItemScreen />;
  if (!equipment) return <MissingRecordScreen title="Inspect" noun="item" />;
  return (
    <InspectionForm
      equipment={equipment}
      draftId={resumedDraft?.id}
      initialValues={initialValues}
    />
  );
}
