import { MAX_SEARCH_RESULT_COUNT } from "@backrow/domain/search";
import { normalizeName } from "@backrow/domain/titleNames";
import { orderBy, uniq } from "es-toolkit";
import MiniSearch from "minisearch";
import { isOneEditApart } from "../matching/editDistance.js";

/** Added to ln(popularity): a prefix match needs 12 times the votes to outrank an exact match. */
const MATCH_BONUSES = { exact: 2.5, prefix: 0, oneEdit: -2 };
const MIN_FUZZY_LENGTH = 3;

const WORD_SEARCH_OPTIONS = {
  combineWith: "AND",
  prefix: (_, index, terms) => index === terms.length - 1,
  fuzzy: (term) => term.length > MIN_FUZZY_LENGTH && 0.25,
  maxFuzzy: 2,
};

function removeSpaces(text) {
  return text.replaceAll(" ", "");
}

/** A name's keys are its whole text with and without a leading article. */
function createEntry(title) {
  const text = normalizeName(title.name);
  const keys = uniq([text, text.replace(/^(the|an?) /, "")]).map(removeSpaces);
  return { id: title.id, title, text, keys };
}

function getMatchKind({ keys }, queryKey) {
  if (keys.includes(queryKey)) return "exact";
  if (keys.some((key) => key.startsWith(queryKey))) return "prefix";
  const isFuzzy = queryKey.length >= MIN_FUZZY_LENGTH;
  return isFuzzy && keys.some((key) => isOneEditApart(key, queryKey)) ? "oneEdit" : null;
}

function getPopularityScore(title) {
  return Math.log(2 + title.popularity);
}

/** Returns `{ searchIndex(index, query) }`. It updates only the titles that changed in index. */
export function createTitleSearcher() {
  const wordIndex = new MiniSearch({ fields: ["text"], searchOptions: WORD_SEARCH_OPTIONS });
  const entriesById = new Map();
  let loadedIndex = null;

  function loadIndex(index) {
    for (const entry of entriesById.values()) {
      if (index.titlesById.get(entry.id) !== entry.title) {
        wordIndex.remove(entry);
        entriesById.delete(entry.id);
      }
    }
    const newEntries = index.titles.filter(({ id }) => !entriesById.has(id)).map(createEntry);
    newEntries.forEach((entry) => entriesById.set(entry.id, entry));
    wordIndex.addAll(newEntries);
    loadedIndex = index;
  }

  function findByWholeName(text) {
    const queryKey = removeSpaces(text);
    const matches = [];
    for (const entry of entriesById.values()) {
      const kind = getMatchKind(entry, queryKey);
      if (kind !== null) {
        const score = MATCH_BONUSES[kind] + getPopularityScore(entry.title);
        matches.push({ entry, score });
      }
    }
    return orderBy(matches, ["score"], ["desc"]).map(({ entry }) => entry);
  }

  function findByWords(text) {
    const boostDocument = (id) => getPopularityScore(entriesById.get(id).title) ** 2;
    return wordIndex.search(text, { boostDocument }).map(({ id }) => entriesById.get(id));
  }

  function findEntries(text) {
    const entries = findByWholeName(text);
    return entries.length < MAX_SEARCH_RESULT_COUNT ? [...entries, ...findByWords(text)] : entries;
  }

  /** Reads "dune 1984" as a name and a year. */
  function findByNameAndYear(text) {
    const [, name, year] = /^(.+) (\d{4})$/.exec(text) ?? [];
    return name ? findEntries(name).filter(({ title }) => title.year === Number(year)) : [];
  }

  /** hasGoodMatch is false when every result, if any, needed a spelling correction. */
  function searchIndex(index, query) {
    if (index !== loadedIndex) {
      loadIndex(index);
    }
    const text = normalizeName(query);
    if (text === "") {
      return { titles: [], hasGoodMatch: false };
    }
    const yearEntries = findByNameAndYear(text);
    const entries = uniq([...yearEntries, ...findEntries(text)]).slice(0, MAX_SEARCH_RESULT_COUNT);
    const containsQuery = ({ keys }) => text.split(" ").every((word) => keys[0].includes(word));
    return {
      titles: entries.map(({ title }) => title),
      hasGoodMatch: yearEntries.length > 0 || entries.some(containsQuery),
    };
  }

  return { searchIndex };
}
