import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

/**
 * `useSelector` for a list that changes at each keystroke in a form. A screen behind the form keeps
 * its last list until it has the focus again, so that typing does not render it.
 */
export function useFocusedSelector(selectList) {
  const isFocused = useIsFocused();
  return useSelector(selectList, (previous, next) => !isFocused || shallowEqual(previous, next));
}
