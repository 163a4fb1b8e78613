import { range, uniq } from "es-toolkit";
import SearchableMap from "minisearch/SearchableMap";

const MIN_FUZZY_LENGTH = 2;

/** Scores are on the scale of ln(popularity): one point is worth 2.7 times the votes. */
const FULL_COVERAGE_SCORE = 4;
const LITERAL_SCORE = 1;
const ONE_EDIT_SCORE = -1;

/** A name's keys are its whole text without spaces, with and without a leading article. */
function getKeys(text) {
  return uniq([text, text.replace(/^(the|an?) /, "")]).map((key) => key.replaceAll(" ", ""));
}

function getAdjacentSwaps(key) {
  return range(key.length - 1).map(
    (index) => key.slice(0, index) + key[index + 1] + key[index] + key.slice(index + 2),
  );
}

/** Indexes entries, each `{ id, text }`, by their whole normalized name. */
export function createNameIndex() {
  const entriesByKey = new SearchableMap();

  /** The more of the name that text covers, the higher the score. */
  function findByPrefix(text) {
    const [queryKey] = getKeys(text);
    return [...entriesByKey.atPrefix(queryKey)].flatMap(([key, entries]) =>
      entries.map((entry) => ({
        entry,
        score:
          (FULL_COVERAGE_SCORE * queryKey.length) / key.length +
          (entry.text.startsWith(text) ? LITERAL_SCORE : 0),
      })),
    );
  }

  function findByOneEdit(text) {
    const [queryKey] = getKeys(text);
    if (queryKey.length < MIN_FUZZY_LENGTH) {
      return [];
    }
    // fuzzyGet counts a swap of adjacent characters as two edits.
    const keys = [...entriesByKey.fuzzyGet(queryKey, 1).keys(), ...getAdjacentSwaps(queryKey)];
    return keys
      .flatMap((key) => entriesByKey.get(key) ?? [])
      .map((entry) => ({ entry, score: ONE_EDIT_SCORE }));
  }

  return {
    addEntry(entry) {
      for (const key of getKeys(entry.text)) {
        entriesByKey.update(key, (entries = []) => [...entries, entry]);
      }
    },
    removeEntry(entry) {
      for (const key of getKeys(entry.text)) {
        entriesByKey.update(key, (entries) => entries.filter((other) => other !== entry));
      }
    },
    /** Returns `[{ entry, score }]`. An entry can appear more than once. */
    findMatches: (text) => [...findByPrefix(text), ...findByOneEdit(text)],
  };
}
