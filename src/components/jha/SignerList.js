import { useState } from 'react';
import { getCrewKey, listSigners } from '../../../domain/jhaCrew';
import { useGetMemberName } from '../../hooks/useMembers';
import { useRecords } from '../../hooks/useRecords';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { joinDetails } from '../../utils/joinDetails';
import { formatDateTime, formatTime, getSiteDate } from '../../utils/siteTime';
import { Avatar, Badge, Icon, ListGroup, ListRow, SectionHeader, Text, TextLink } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { LateSignatureSheet } from './LateSignatureSheet';

function SignerStatus({ signer }) {
  if (signer.syncState) return <SyncStateBadge record={signer} />;
  if (signer.isLate) return <Badge icon="time" label="Joined later" />;
  return <Icon name="checkmark-circle" size={24} tone="success" />;
}

/** Everyone who signed a submitted JHA, and the way for a late arrival to sign it. */
export function SignerList({ jha }) {
  const signers = listSigners(jha, useRecords('jhaSignature'));
  const timeZone = useSiteTimeZone(jha.siteId);
  const getMemberName = useGetMemberName();
  const [isSigning, setIsSigning] = useState(false);

  function describeSignature({ signedAt, isLate, signedInMemberId }) {
    const format = getSiteDate(signedAt, timeZone) === jha.date ? formatTime : formatDateTime;
    return joinDetails(
      format(signedAt, timeZone),
      isLate && `On ${getMemberName(signedInMemberId)}’s phone`,
    );
  }

  return (
    <>
      <SectionHeader
        title={`Crew · ${signers.length} signed`}
        right={
          !jha.isOlder && (
            <TextLink icon="person-add" title="Late arrival" onPress={() => setIsSigning(true)} />
          )
        }
      />
      <ListGroup>
        {signers.map((signer) => (
          <ListRow
            key={getCrewKey(signer)}
            left={<Avatar name={signer.name} />}
            title={signer.name}
            subtitle={describeSignature(signer)}
            isSubtitleWide={signer.isLate}
            right={<SignerStatus signer={signer} />}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">The crew signed on {getMemberName(jha.authorId)}’s phone.</Text>
      {isSigning && (
        <LateSignatureSheet jha={jha} signers={signers} onClose={() => setIsSigning(false)} />
      )}
    </>
  );
}
