import { downloadFile } from './downloadFile';

/** Stands in for the download to a file and its share sheet. */
export async function downloadFromServer({ name, source, mimeType }) {
  const response = await fetch(source.uri, { headers: source.headers });
  if (!response.ok) throw new Error(`${source.uri} answered ${response.status}`);
  await downloadFile({ name, content: await response.blob(), mimeType });
}
