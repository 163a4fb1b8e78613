import { MAX_SEARCH_RESULT_COUNT } from "@backrow/domain/search";
import { normalizeName } from "@backrow/domain/titleNames";
import { uniq } from "es-toolkit";
import MiniSearch from "minisearch";
import { normalizeNumeral } from "../matching/nameKeys.js";
import { createNameIndex } from "./nameIndex.js";

/** Each of these is in thousands of names, so it costs time and selects nothing. */
const STOP_WORD_PATTERN = /^(the|of|and|[a-z])$/;
const MIN_FUZZY_WORD_LENGTH = 4;

const WORD_INDEX_OPTIONS = {
  fields: ["text"],
  processTerm: (term) => (STOP_WORD_PATTERN.test(term) ? null : normalizeNumeral(term)),
  searchOptions: {
    combineWith: "AND",
    prefix: (_, index, terms) => index === terms.length - 1,
    fuzzy: (term) => term.length >= MIN_FUZZY_WORD_LENGTH && 0.2,
    maxFuzzy: 2,
  },
};

/** Returns `{ searchIndex(index, query) }`. It reindexes only the names that changed in index. */
export function createTitleSearcher() {
  const nameIndex = createNameIndex();
  const wordIndex = new MiniSearch(WORD_INDEX_OPTIONS);
  const entriesById = new Map();
  let titlesById = new Map();

  function loadIndex(index) {
    titlesById = index.titlesById;
    for (const entry of entriesById.values()) {
      if (titlesById.get(entry.id)?.name !== entry.name) {
        entriesById.delete(entry.id);
        nameIndex.removeEntry(entry);
        wordIndex.remove(entry);
      }
    }
    for (const { id, name } of index.titles.filter((title) => !entriesById.has(title.id))) {
      const entry = { id, name, text: normalizeName(name) };
      entriesById.set(id, entry);
      nameIndex.addEntry(entry);
      wordIndex.add(entry);
    }
  }

  function getPopularityScore(titleId) {
    return Math.log(2 + titlesById.get(titleId).popularity);
  }

  function findByWholeName(text) {
    const matches = nameIndex
      .findMatches(text)
      .map(({ entry, score }) => ({ entry, score: score + getPopularityScore(entry.id) }))
      .sort((first, second) => second.score - first.score);
    return uniq(matches.map(({ entry }) => entry));
  }

  function findByWords(text) {
    const boostDocument = (titleId) => getPopularityScore(titleId) ** 2;
    return wordIndex.search(text, { boostDocument }).map(({ id }) => entriesById.get(id));
  }

  function findEntries(text) {
    const entries = findByWholeName(text);
    return entries.length < MAX_SEARCH_RESULT_COUNT ? [...entries, ...findByWords(text)] : entries;
  }

  /** Reads "dune 1984" as a name and a year. */
  function findByNameAndYear(text) {
    const [, name, year] = /^(.+) (\d{4})$/.exec(text) ?? [];
    const entries = name ? findEntries(name) : [];
    return entries.filter(({ id }) => titlesById.get(id).year === Number(year));
  }

  /** hasGoodMatch is false when every result, if any, needed a spelling correction. */
  function searchIndex(index, query) {
    if (index.titlesById !== titlesById) {
      loadIndex(index);
    }
    const text = normalizeName(query);
    if (text === "") {
      return { titles: [], hasGoodMatch: false };
    }
    const yearEntries = findByNameAndYear(text);
    const entries = uniq([...yearEntries, ...findEntries(text)]).slice(0, MAX_SEARCH_RESULT_COUNT);
    const containsQuery = (entry) =>
      text.split(" ").every((word) => entry.text.replaceAll(" ", "").includes(word));
    return {
      titles: entries.map(({ id }) => titlesById.get(id)),
      hasGoodMatch: yearEntries.length > 0 || entries.some(containsQuery),
    };
  }

  return { searchIndex };
}
