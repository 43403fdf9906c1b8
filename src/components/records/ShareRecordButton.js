import { use } from 'react';
import { useDispatch } from 'react-redux';
import { createRecordDocument } from '../../documents/records/createRecordDocument';
import { OlderRecordsContext } from '../../hooks/olderRecordsContext';
import { useControlActions } from '../../hooks/useControlActions';
import { useGetMemberName } from '../../hooks/useMembers';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { readPhotos } from '../../store/photoThunks';
import { formatDateTime } from '../../utils/siteTime';
import { SharePdfButton } from './SharePdfButton';

/** A header button that shares a JHA, hazard, incident, inspection or observation as a PDF. */
export function ShareRecordButton({ entity, record }) {
  const dispatch = useDispatch();
  const equipment = useRecord('equipment', record.equipmentId);
  const siteId = record.siteId ?? equipment?.siteId;
  const timeZone = useSiteTimeZone(siteId);
  const context = {
    equipment,
    site: useRecord('site', siteId),
    jha: useRecord('jha', record.jhaId),
    inspection: useRecord('inspection', record.inspectionId),
    actions: useControlActions(`${entity}Id`, record.id),
    signatures: useRecords('jhaSignature'),
    notes: useRecords('investigationNote'),
    hasAllChildren: use(OlderRecordsContext).status === 'complete',
    getMemberName: useGetMemberName(),
    formatInstant: (instant) => instant && formatDateTime(instant, timeZone),
  };

  async function buildDocument(imprint) {
    const photos = await dispatch(readPhotos(record.photoKeys ?? []));
    return createRecordDocument(entity, record, { ...context, imprint, photos });
  }

  return <SharePdfButton siteId={siteId} buildDocument={buildDocument} />;
}
