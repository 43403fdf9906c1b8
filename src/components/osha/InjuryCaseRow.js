import { useNavigation } from '@react-navigation/native';
import { isPrivacyCase } from '../../../domain/osha/classification';
import { getCaseNumber } from '../../../domain/osha/log';
import { CLASSIFICATION_STYLES } from '../../config/osha';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate } from '../../utils/siteTime';
import { Badge, Stack, StripeRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

export function InjuryCaseRow({ injuryCase }) {
  const navigation = useNavigation();
  const { id, employeeName, injuryDate, classification } = injuryCase;
  const { label, tone } = CLASSIFICATION_STYLES[classification];
  return (
    <StripeRow
      tone={tone}
      title={employeeName}
      isSubtitleWide
      subtitle={joinDetails(
        formatDate(injuryDate, 'MMM D'),
        `No.\u00a0${getCaseNumber(injuryCase)}`,
        isPrivacyCase(injuryCase) && 'Privacy case',
      )}
      right={
        <Stack gap="xs" align="flex-start">
          <Badge label={label} tone={tone} />
          <SyncStateBadge record={injuryCase} />
        </Stack>
      }
      onPress={() => navigation.navigate('InjuryCaseDetail', { id })}
    />
  );
}
