import { useNavigation } from '@react-navigation/native';
import { isSameText } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { truncateText } from '../../../domain/truncateText';
import { useRecords } from '../../hooks/useRecords';
import { TextLink } from '../common';

/** Starts a tracked Hazard from a step's hazard, or opens the one that the site already tracks. */
export function TrackHazardLink({ siteId, hazard }) {
  const navigation = useNavigation();
  const title = truncateText(hazard.text, LIMITS.titleLength);
  const trackedHazard = useRecords('hazard').find(
    (other) =>
      other.siteId === siteId && other.status !== 'closed' && isSameText(other.title, title),
  );

  if (trackedHazard) {
    return (
      <TextLink
        icon="flag"
        title="Open tracked hazard"
        label={`Open tracked hazard: ${title}`}
        onPress={() => navigation.navigate('HazardDetail', { id: trackedHazard.id })}
      />
    );
  }

  const { likelihood, severity, controls } = hazard;
  const initialValues = { siteId, title, likelihood, severity, controlPlan: controls.join('\n') };
  return (
    <TextLink
      icon="flag-outline"
      title="Track as hazard"
      label={`Track as hazard: ${title}`}
      onPress={() => navigation.navigate('HazardForm', { initialValues })}
    />
  );
}
