import { getDocumentAsync } from 'expo-document-picker';

/** A browser uploads the File itself, where a phone uploads a URI. */
export async function pickBrowserSpreadsheet() {
  const { assets } = await getDocumentAsync({ type: ['.csv', '.xlsx'], base64: false });
  if (!assets) return null;
  const [{ name, size, file }] = assets;
  return { name, size, uploadPart: file };
}
