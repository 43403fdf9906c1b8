import { createContext, useContext, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Keeps in view a two-line heading above the field, such as an inspection's question.
const ERROR_SCROLL_MARGIN = 72;

export const FormContext = createContext(null);

function measureTop(view, ancestorView) {
  return new Promise((resolve) => {
    view.measureLayout(
      ancestorView,
      (_left, top) => resolve(top),
      () => resolve(0),
    );
  });
}

/**
 * Holds a form's error messages by field name. Pass the result to `Screen` or `Sheet` as `form`,
 * and give each field a `name`.
 */
export function useFormErrors() {
  const [errors, setErrors] = useState({});
  const scrollViewRef = useRef(null);
  const contentViewRef = useRef(null);
  const fieldViewsRef = useRef(new Map());

  async function scrollToFirstField(names) {
    const views = names.map((name) => fieldViewsRef.current.get(name)).filter(Boolean);
    if (views.length === 0 || !contentViewRef.current) return;
    const tops = await Promise.all(views.map((view) => measureTop(view, contentViewRef.current)));
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN) });
  }

  /** Shows `messages` ({name: text}) and scrolls to the first. Returns true if there are any. */
  function showErrors(messages) {
    const names = Object.keys(messages).filter((name) => messages[name]);
    setErrors(messages);
    if (names.length === 0) return false;
    AccessibilityInfo.announceForAccessibility(messages[names[0]]);
    scrollToFirstField(names);
    return true;
  }

  return {
    errors,
    showErrors,
    clearError: (name) =>
      setErrors((current) => (current[name] ? { ...current, [name]: undefined } : current)),
    registerField: (name, view) => {
      fieldViewsRef.current.set(name, view);
    },
    registerScrollView: (view) => {
      scrollViewRef.current = view;
    },
    registerContentView: (view) => {
      contentViewRef.current = view;
    },
  };
}

/** Connects the field called `name` to the enclosing form. An explicit `error` takes precedence. */
export function useField({ name, error }) {
  const form = useContext(FormContext);
  return {
    error: error ?? form?.errors[name],
    clearError: () => form?.clearError(name),
    registerView: (view) => form?.registerField(name, view),
  };
}
