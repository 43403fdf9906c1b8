import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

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
