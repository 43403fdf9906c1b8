import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_POINTS as MARGIN } from '../documents/documentStyles';
import { prepareSharedFile } from './sharedFiles';

const LETTER_PORTRAIT = { width: 612, height: 792 };
const LETTER_LANDSCAPE = { width: 792, height: 612 };

/** Prints the HTML `content` to a temporary file called `name`.pdf and opens the share sheet. */
export async function sharePdf({ name, content, isLandscape }) {
  const { uri } = await printToFileAsync({
    html: content,
    ...(isLandscape ? LETTER_LANDSCAPE : LETTER_PORTRAIT),
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android would otherwise scale the page by the phone's font size setting.
    textZoom: 100,
  });
  const file = prepareSharedFile(`${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}
