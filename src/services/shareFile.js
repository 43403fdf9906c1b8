import { shareAsync } from 'expo-sharing';
import { prepareSharedFile } from './sharedFiles';

/** Writes `content` to a temporary file called `name` and opens the share sheet for it. */
export async function shareFile({ name, content, mimeType }) {
  const file = prepareSharedFile(name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
