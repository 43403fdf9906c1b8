import { useState } from 'react';
import { JhaForm } from '../../components/jhaForm/JhaForm';
import { useRecord } from '../../hooks/useRecords';
import { isJhaEditable } from '../../store/jhaSelectors';
import { JhaDetailScreen } from './JhaDetailScreen';

/** Route parameters: `id` of a draft to continue, or `initialValues` for a new JHA. */
export function JhaFormScreen({ navigation, route }) {
  const { id, initialValues } = route.params ?? {};
  const record = useRecord('jha', id);
  const [isReadOnly] = useState(record !== null && !isJhaEditable(record));
  if (isReadOnly) return <JhaDetailScreen navigation={navigation} route={route} />;
  return <JhaForm id={id} initialValues={initialValues} />;
}
