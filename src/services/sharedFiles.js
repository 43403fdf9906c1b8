import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.cache, 'shared');

/** Returns where to write a file for the share sheet. It stays, since an app may read it later. */
export function prepareSharedFile(name) {
  const directory = getDirectory();
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, name);
}

/** Erases the PDFs and exports that a member shared, which can hold names and medical details. */
export async function eraseSharedFiles() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}
