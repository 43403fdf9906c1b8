import { createSpellingCorrector } from '../../src/risk-model/assessment/text/createSpellingCorrector.js';
import {
  createTermMatcher,
  keepLongestMatches,
} from '../../src/risk-model/assessment/text/createTermMatcher.js';
import { tokenize } from '../../src/risk-model/assessment/text/tokenize.js';

/** The rest of a long narrative describes the rescue and the treatment. */
const EXCERPT_LENGTH = 400;

function createMatchersByEvent({ types, typeTerms }) {
  const namingTerms = typeTerms.filter(({ role }) => role === 'terms' || role === 'sources');
  return new Map(
    [...new Set(types.flatMap(({ events }) => events))].map((event) => [
      event,
      createTermMatcher(namingTerms.filter(({ type }) => type.events.includes(event))),
    ]),
  );
}

/**
 * Gives a record each type that both its event code and its words support. "Fell from a ladder" with
 * event 43 is a ladder fall; "strained his back carrying a ladder" with event 71 is not.
 *
 * @yields {{event: string, tokens: object[], types: object[]}} Each record; `types` can be empty.
 */
export function* labelRecords(records, taxonomy, predictEvent) {
  const matchersByEvent = createMatchersByEvent(taxonomy);
  const { separateCompounds } = createSpellingCorrector(taxonomy.phrases, () => true);
  for (const record of records) {
    const tokens = tokenize(record.text.slice(0, EXCERPT_LENGTH));
    const event = record.event ?? predictEvent(tokens);
    const words = separateCompounds([...tokens, ...tokenize(record.sourceTitle ?? '')]);
    const matches = matchersByEvent.get(event)?.(words) ?? [];
    const types = [...new Set(keepLongestMatches(matches).map(({ term }) => term.type))];
    yield { ...record, event, types, tokens: separateCompounds(tokens) };
  }
}
