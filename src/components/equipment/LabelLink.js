import { createLabelSheet } from '../../documents/createLabelSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSharePdf } from '../../hooks/useSharePdf';
import { TextLink } from '../common';

export function LabelLink({ equipment }) {
  const sharePdf = useSharePdf();
  const [shareLabel, isSharing] = useAsyncAction(() =>
    sharePdf((imprint) => createLabelSheet([equipment], imprint)),
  );
  return (
    <TextLink
      align="center"
      icon="qr-code-outline"
      title="Make a QR label"
      isDisabled={isSharing}
      onPress={shareLabel}
    />
  );
}
