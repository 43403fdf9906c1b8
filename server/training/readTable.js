import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';

/** MSHA publishes pipe-delimited Latin-1, with unescaped quotes inside narratives. */
export const MSHA_FORMAT = { delimiter: '|', encoding: 'latin1', relax_quotes: true };

/** @returns {AsyncIterable<Record<string, string>>} The rows of a gzipped table with a header. */
export function readTable(dataDirectory, fileName, format = {}) {
  // A failure of any stage destroys the parser, so it surfaces in the caller's iteration.
  return pipeline(
    createReadStream(join(dataDirectory, fileName)),
    createGunzip(),
    parse({ columns: true, ...format }),
    () => {},
  );
}
