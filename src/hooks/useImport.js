import { useState } from 'react';
import { assertNoProblems } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { showErrorToast } from '../components/common';
import { postImport } from '../services/importApi';
import { useCallApi } from './useRequest';
import { useServices } from './useServices';
import { useSyncNow } from './useSync';

/**
 * Runs an import: `chooseFile` previews a file, and `confirmImport` sends it again to be stored.
 * `progress` is the fraction uploaded while a request runs, and otherwise null.
 */
export function useImport(entity) {
  const { haptics, pickSpreadsheet } = useServices();
  const callApi = useCallApi();
  const syncNow = useSyncNow();
  const [result, setResult] = useState(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  async function sendFile(file, isDryRun) {
    setError(null);
    setProgress(0);
    try {
      if (file.size > LIMITS.importBytes) {
        assertNoProblems([{ path: 'file', code: 'file_too_large' }]);
      }
      // A progress event can arrive after the response.
      const onProgress = (fraction) =>
        setProgress((current) => (current === null ? null : fraction));
      const report = await callApi(postImport, { entity, file, isDryRun, onProgress });
      setResult({ file, report, isDone: !isDryRun });
      haptics.notifySuccess();
      if (!isDryRun) syncNow();
    } catch (requestError) {
      setError(requestError);
      haptics.notifyError();
    } finally {
      setProgress(null);
    }
  }

  function reset() {
    setResult(null);
    setError(null);
  }

  async function chooseFile() {
    const file = await pickSpreadsheet().catch(showErrorToast);
    if (!file) return;
    reset();
    await sendFile(file, true);
  }

  return {
    result,
    progress,
    error,
    chooseFile,
    confirmImport: () => sendFile(result.file, false),
    reset,
  };
}
