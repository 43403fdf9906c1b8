import { weakMapMemoize } from '@reduxjs/toolkit';
import { createSearchMatcher, normalizeText } from '../../utils/matchesSearch';

// Normalized once per record, not once per keystroke.
const getSearchText = weakMapMemoize(({ jobTitle, name, crew = [], steps }) => {
  const stepTexts = steps.flatMap((step) => [
    step.description,
    ...step.hazards.map(({ text }) => text),
  ]);
  return normalizeText(
    [jobTitle ?? name, ...crew.map((entry) => entry.name), ...stepTexts].join(' '),
  );
});

/** Returns a test of whether a JHA or a template has `query` in its title, crew, steps or hazards. */
export function createJhaMatcher(query) {
  if (query.trim() === '') return () => true;
  const isMatch = createSearchMatcher(query);
  return (record) => isMatch(getSearchText(record));
}
