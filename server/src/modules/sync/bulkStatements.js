const BATCH_SIZE = 1000;

/** Bounds a statement's parameters, and the memory that serializing its rows takes. */
export function* splitIntoBatches(rows) {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield rows.slice(start, start + BATCH_SIZE);
  }
}
