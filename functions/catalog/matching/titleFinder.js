import { memoize, once } from "es-toolkit";
import { distance } from "fastest-levenshtein";
import { getExactKey, getLooseKey, getNumeralKey, getShortNames } from "./nameKeys.js";

/** Shorter names that are one edit apart are usually different words. */
const MIN_MISSPELLED_KEY_LENGTH = 8;

/** A misspelled name is compared only with names that start with the same characters. */
const BUCKET_KEY_LENGTH = 4;

/** Returns a function from a key to the titles for which getKeys returned it. */
function createLookupTable(titles, getKeys) {
  const titlesByKey = new Map();
  for (const title of titles) {
    for (const key of getKeys(title).filter(Boolean)) {
      if (!titlesByKey.has(key)) titlesByKey.set(key, []);
      titlesByKey.get(key).push(title);
    }
  }
  return (key) => titlesByKey.get(key) ?? [];
}

function getBucketKey(name) {
  return getLooseKey(name).slice(0, BUCKET_KEY_LENGTH);
}

function isMisspelling(name, catalogName) {
  const key = getExactKey(name);
  return (
    key.length >= MIN_MISSPELLED_KEY_LENGTH &&
    distance(key, getExactKey(catalogName)) === 1 &&
    getNumeralKey(name) === getNumeralKey(catalogName)
  );
}

/** Returns hash lookups of candidates among titles. Tables of inexact keys are built lazily. */
export function createTitleFinder(titles) {
  const findByExactKey = createLookupTable(titles, ({ name }) => [getExactKey(name)]);
  const findByYear = createLookupTable(titles, ({ year }) => [year]);
  const getLooseKeyTable = once(() => createLookupTable(titles, ({ name }) => [getLooseKey(name)]));
  const getYearTables = memoize((year) => {
    const yearTitles = findByYear(year);
    return {
      findByLooseKey: createLookupTable(yearTitles, ({ name }) => [getLooseKey(name)]),
      findByShortKey: createLookupTable(yearTitles, ({ name }) =>
        getShortNames(name).map(getLooseKey),
      ),
      findByBucketKey: createLookupTable(yearTitles, ({ name }) => [getBucketKey(name)]),
    };
  });

  return {
    findByImdbId: createLookupTable(titles, ({ imdbId }) => [imdbId]),
    findByNames: (names) => names.map(getExactKey).flatMap(findByExactKey),
    findByLooseNamesInAnyYear: (names) => names.map(getLooseKey).flatMap(getLooseKeyTable()),
    findByLooseNames: (names, year) =>
      names.map(getLooseKey).flatMap(getYearTables(year).findByLooseKey),
    findByShortNames: (names, year) =>
      names.map(getLooseKey).flatMap(getYearTables(year).findByShortKey),
    findByMisspelledNames: (names, year) =>
      names.flatMap((name) =>
        getYearTables(year)
          .findByBucketKey(getBucketKey(name))
          .filter((title) => isMisspelling(name, title.name)),
      ),
  };
}
