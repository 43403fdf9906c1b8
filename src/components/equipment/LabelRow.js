import { createLabelSheet } from '../../documents/createLabelSheet';
import { useSharePdf } from '../../hooks/useSharePdf';
import { ShareRow } from '../records/ShareRow';

export function LabelRow({ equipment }) {
  const sharePdf = useSharePdf();
  return (
    <ShareRow
      icon="qr-code-outline"
      title="Make a QR label"
      onShare={() => sharePdf((imprint) => createLabelSheet([equipment], imprint))}
    />
  );
}
