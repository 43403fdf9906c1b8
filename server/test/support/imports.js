/** Posts `content`, text or bytes, to /imports and returns the response, whatever its status. */
export function postImport(client, entity, content, { isDryRun = false } = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return client.post(`/imports/${entity}${isDryRun ? '?dryRun=true' : ''}`, form);
}

/** Imports a CSV file made of `lines` and returns the report. */
export async function importLines(client, entity, lines, options) {
  return (await postImport(client, entity, lines.join('\r\n'), options)).body;
}

/** Returns `[row, code]` for each problem of a report. */
export const listProblems = ({ errors }) =>
  errors.flatMap(({ row, problems }) => problems.map(({ code }) => [row, code]));

export const listActions = ({ rows }) => rows.map(({ action }) => action);
