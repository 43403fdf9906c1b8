import { getDocumentAsync } from 'expo-document-picker';

// Android providers label a CSV file with any of the first three.
const SPREADSHEET_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Resolves with `{ name, size, uploadPart }`, or with null if the user cancelled. */
export async function pickSpreadsheet() {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES });
  if (!assets) return null;
  const [{ uri, name, size }] = assets;
  // The server tells the format from the content, so the part needs neither real name nor type.
  return { name, size, uploadPart: { uri, name: 'upload', type: 'application/octet-stream' } };
}
