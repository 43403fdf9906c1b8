import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { prepareSharedFile } from './sharedFiles';

/** Streams `source` to a temporary file called `name`, never into memory, and shares the file. */
export async function shareDownload({ name, source, mimeType }) {
  const file = await File.downloadFileAsync(source.uri, prepareSharedFile(name), {
    headers: source.headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
