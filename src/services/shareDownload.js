import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Streams `source` to a temporary file called `name`, never into memory, and shares the file. */
export async function shareDownload({ name, source, mimeType }) {
  const file = await File.downloadFileAsync(source.uri, new File(Paths.cache, name), {
    headers: source.headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
