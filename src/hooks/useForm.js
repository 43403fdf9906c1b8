import { useRef } from 'react';
import { showErrorToast, useFormErrors } from '../components/common';
import { getProblemMessage } from '../config/messages';
import { useServices } from './useServices';

/** Returns the field that `path` names or, for `crew.2.name`, the closest one that contains it. */
function findFieldName(path, fieldNames) {
  if (fieldNames.has(path)) return path;
  const separatorIndex = path.lastIndexOf('.');
  return separatorIndex === -1 ? null : findFieldName(path.slice(0, separatorIndex), fieldNames);
}

/**
 * Extends `useFormErrors` with `submit` and `showProblems`. Pass the result to `Screen` or `Sheet`
 * as `form`.
 *
 * @param {object} [requiredMessages] By field name, what to say when it is empty: "Enter a title".
 */
export function useForm(requiredMessages = {}) {
  const { haptics } = useServices();
  const formErrors = useFormErrors();
  const fieldNamesRef = useRef(new Set());
  const isSubmittingRef = useRef(false);
  const wasSubmittedRef = useRef(false);

  function registerField(name, view) {
    if (view) fieldNamesRef.current.add(name);
    else fieldNamesRef.current.delete(name);
    formErrors.registerField(name, view);
  }

  /** Shows each `{ path, code }` beside its field. Returns true if there are any. */
  function showProblems(problems) {
    const messages = {};
    for (const problem of problems) {
      const name = findFieldName(problem.path, fieldNamesRef.current);
      const requiredMessage = problem.code === 'required' ? requiredMessages[name] : undefined;
      if (name) messages[name] ??= requiredMessage ?? getProblemMessage(problem);
    }
    const isShownInForm = formErrors.showErrors(messages);
    if (problems.length > 0 && !isShownInForm) showErrorToast({ details: { problems } });
    return problems.length > 0;
  }

  /**
   * Runs `save` unless it is already running. Resolves with true if it succeeded; otherwise shows
   * its problems beside their fields, or its error as a toast, and resolves with false.
   */
  async function submit(save) {
    if (isSubmittingRef.current) return false;
    isSubmittingRef.current = true;
    try {
      await save();
      wasSubmittedRef.current = true;
      formErrors.showErrors({});
      haptics.notifySuccess();
      return true;
    } catch (error) {
      haptics.notifyError();
      if (!showProblems(error.details?.problems ?? [])) showErrorToast(error);
      return false;
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const wasSubmitted = () => wasSubmittedRef.current;

  return { ...formErrors, registerField, showProblems, submit, wasSubmitted };
}
