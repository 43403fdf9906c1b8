import { useRef, useState } from 'react';
import { isEqual } from '../../domain/equality';

/** Holds a form's values. `onChange(values)` is called with every change, before it renders. */
export function useFormValues(initialValues, onChange) {
  const [values, setRenderedValues] = useState(initialValues);
  const [firstValues] = useState(values);
  const latestValuesRef = useRef(values);

  /** Merges in `changes`: an object, or a function of the latest values that returns one. */
  function setValues(changes) {
    const latestValues = latestValuesRef.current;
    const changedValues = typeof changes === 'function' ? changes(latestValues) : changes;
    latestValuesRef.current = { ...latestValues, ...changedValues };
    setRenderedValues(latestValuesRef.current);
    onChange?.(latestValuesRef.current);
  }

  return {
    values,
    hasChanges: !isEqual(values, firstValues),
    setValues,
    getValues: () => latestValuesRef.current,
    /** Returns the props that connect a field component to the value called `name`. */
    bindField: (name) => ({
      name,
      value: values[name],
      onChange: (value) => setValues({ [name]: value }),
    }),
  };
}
