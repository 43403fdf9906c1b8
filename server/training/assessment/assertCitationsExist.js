import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

/** Throws if a control cites a section that 29 CFR lacks or has reserved. */
export function assertCitationsExist(types, dataDirectory) {
  const sections = JSON.parse(
    gunzipSync(readFileSync(join(dataDirectory, 'cfr-sections.json.gz'))).toString(),
  );
  const sectionNumbers = new Set(
    sections.filter(({ title }) => !title.includes('[Reserved]')).map(({ section }) => section),
  );
  for (const { key, controls } of types) {
    const unknownSection = controls
      .flatMap((control) => control.sections)
      .find((section) => !sectionNumbers.has(section));
    if (unknownSection) {
      throw new Error(`Hazard type "${key}" cites ${unknownSection}, which is not in 29 CFR`);
    }
  }
}
