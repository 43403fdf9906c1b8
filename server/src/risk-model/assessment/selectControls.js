import { CONTROL_LEVELS } from './taxonomy/loadTaxonomy.js';
import { isContentToken } from './text/extractFeatures.js';
import { tokenize } from './text/tokenize.js';

const CONTROL_COUNT = 5;

/** The library lists each type's controls by importance. This many lead, whatever the text says. */
const KEY_CONTROL_COUNT = 2;

/** Part 1926 covers construction and part 1910 general industry. Mines fall under 30 CFR instead. */
function formatCitation(sections, industry) {
  if (sections.length === 0 || industry === 'mining') return null;
  const part = industry === 'construction' ? '1926' : '1910';
  return `29 CFR ${sections.find((section) => section.startsWith(part)) ?? sections[0]}`;
}

function rankControls({ controls }, hazardStems, acceptedControls) {
  const countSharedWords = ({ text }) =>
    tokenize(text).filter(({ stem }) => hazardStems.has(stem)).length;
  const otherControls = controls
    .slice(KEY_CONTROL_COUNT)
    .map((control) => ({
      control,
      isAccepted: acceptedControls.has(control.text),
      sharedWordCount: countSharedWords(control),
    }))
    .sort(
      (left, right) =>
        right.isAccepted - left.isAccepted || right.sharedWordCount - left.sharedWordCount,
    );
  return [...controls.slice(0, KEY_CONTROL_COUNT), ...otherControls.map(({ control }) => control)];
}

/**
 * Takes controls from each type in turn, then lists those that the organization accepted before
 * ahead of the rest, each group in the order of the hierarchy of controls.
 */
export function selectControls(types, { tokens }, { industry, acceptedControls }) {
  const hazardStems = new Set(tokens.filter(isContentToken).map(({ stem }) => stem));
  const isAccepted = ({ text }) => acceptedControls.has(text);
  const getLevelIndex = ({ level }) => CONTROL_LEVELS.indexOf(level);
  return types
    .flatMap((type) =>
      rankControls(type, hazardStems, acceptedControls).map((control, rank) => ({ control, rank })),
    )
    .sort((left, right) => left.rank - right.rank)
    .slice(0, CONTROL_COUNT)
    .map(({ control }) => control)
    .sort(
      (left, right) =>
        isAccepted(right) - isAccepted(left) || getLevelIndex(left) - getLevelIndex(right),
    )
    .map(({ text, level, sections }) => ({
      text,
      level,
      citation: formatCitation(sections, industry),
    }));
}
