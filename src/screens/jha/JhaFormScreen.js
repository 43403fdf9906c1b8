import { useState } from 'react';
import { JhaForm } from '../../components/jhaForm/JhaForm';
import { useRecord } from '../../hooks/useRecords';
import { JhaDetailScreen } from './JhaDetailScreen';

/** Route parameters: `id` of a draft to continue, or `initialValues` for a new JHA. */
export function JhaFormScreen({ navigation, route }) {
  const { id, initialValues } = route.params ?? {};
  const record = useRecord('jha', id);
  // A submitted JHA can be edited only if the server refused it.
  const isRefused = record?.status === 'submitted' && record.syncState === 'failed';
  const [isReadOnly] = useState(record !== null && record.status !== 'draft' && !isRefused);
  if (isReadOnly) return <JhaDetailScreen navigation={navigation} route={route} />;
  return <JhaForm id={id} initialValues={initialValues} />;
}
