import { useState } from 'react';
import { InspectionForm } from '../../components/equipment/InspectionForm';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useInspectionDraft } from '../../hooks/useInspections';
import { useRecord } from '../../hooks/useRecords';

/**
 * Route parameters: `id` of a draft to continue, or `initialValues` with an `equipmentId`. Every
 * field of `initialValues` reaches the record.
 */
export function InspectionFormScreen({ route }) {
  const { id, initialValues } = route.params;
  // Kept in state, because submitting deletes the draft while this screen is still open.
  const [resumedDraft] = useState(useInspectionDraft(initialValues, id));
  const equipment = useRecord('equipment', (resumedDraft?.values ?? initialValues)?.equipmentId);
  if (!equipment) return <MissingRecordScreen title="Inspect" noun="item" />;
  return (
    <InspectionForm
      equipment={equipment}
      draftId={resumedDraft?.id}
      initialValues={initialValues}
    />
  );
}
