import { useSelector } from 'react-redux';
import { useSyncNow } from '../../hooks/useSync';
import { selectOutboxItems, selectPhotoUpload } from '../../store/slices/syncSlice';
import { isFailed } from '../../sync/outbox';
import { Card, ProgressBar, Row, Stack, Text, TextLink } from '../common';
import { RefusalBanner } from '../records/RefusalBanner';
import { PhotoThumbnails } from './PhotoThumbnails';

function UploadStatus({ photoKeys }) {
  const syncNow = useSyncNow();
  const upload = useSelector(selectPhotoUpload);
  const item = useSelector((state) =>
    selectOutboxItems(state).find(({ pendingPhotoKeys }) =>
      pendingPhotoKeys.some((key) => photoKeys.includes(key)),
    ),
  );
  if (!item) return null;
  if (isFailed(item)) return <RefusalBanner title="Upload failed" item={item} />;

  const pendingCount = item.pendingPhotoKeys.length;
  if (item.pendingPhotoKeys.includes(upload?.key)) {
    const sentCount = photoKeys.length - pendingCount;
    const label = `Uploading photo ${sentCount + 1} of ${photoKeys.length}`;
    return (
      <Stack gap="xs">
        <ProgressBar label={label} value={(sentCount + upload.progress) / photoKeys.length} />
        <Text variant="secondary">{label}</Text>
      </Stack>
    );
  }

  return (
    <Row>
      <Text flex variant="secondary">
        {`${pendingCount} of ${photoKeys.length} waiting to upload`}
      </Text>
      <TextLink icon="refresh" title="Retry" label="Retry photo upload" onPress={syncNow} />
    </Row>
  );
}

/** A record's photos and the state of their upload. It renders nothing if there are none. */
export function PhotoGallery({ photoKeys }) {
  if (photoKeys.length === 0) return null;
  return (
    <Card title="Photos">
      <PhotoThumbnails photoKeys={photoKeys} />
      <UploadStatus photoKeys={photoKeys} />
    </Card>
  );
}
