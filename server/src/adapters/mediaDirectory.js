import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Creates `directory` if it is missing, and throws unless this process can write to it. */
export async function prepareMediaDirectory(directory) {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch ({ code }) {
    throw new Error(`MEDIA_DIRECTORY ${directory} is not a writable directory (${code})`);
  }
}

/**
 * A media store on a directory that all replicas share. Another store, such as an object store,
 * needs the same three methods. A `name` is a relative path that the server makes.
 */
export function createMediaDirectory(directory) {
  const getPath = (name) => path.join(directory, name);
  return {
    async write(name, content) {
      await mkdir(path.dirname(getPath(name)), { recursive: true });
      // A phone stops sending a photo once its upload is answered, so it must be on disk by then.
      await writeFile(getPath(name), content, { flush: true });
    },
    read: (name) => readFile(getPath(name)),
    remove: (name) => rm(getPath(name), { force: true }),
  };
}
