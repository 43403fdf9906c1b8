const IMPORT_TIMEOUT_MS = 120_000;

/** Uploads `file`, from `pickSpreadsheet`. `onProgress` receives the fraction sent, 0 to 1. */
export async function postImport(api, { entity, file, isDryRun, onProgress }) {
  const form = new FormData();
  form.append('file', file.uploadPart);
  const response = await api.post(`/imports/${entity}`, form, {
    params: { dryRun: isDryRun },
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}
