import { deburr, sortBy } from "es-toolkit";

function normalizeName(name) {
  return deburr(name).toLowerCase();
}

const getNameKey = (title) => normalizeName(title.name);

/** A title without the value comes last. */
const SORT_KEY_GETTERS = {
  name: getNameKey,
  year: (title) => -title.year,
  rating: (title) => -(title.rating ?? 0),
  runtime: (title) => title.runtimeMinutes ?? Infinity,
};

/** Applies the filter of useListFilter to titles in memory, as readListItems does in SQLite. */
export function applyListFilter(titles, { search = "", titleIds = null, sort = "position" }) {
  const searchName = normalizeName(search.trim());
  const allowedIds = titleIds && new Set(titleIds);
  const matches = titles.filter(
    (title) => getNameKey(title).includes(searchName) && (!allowedIds || allowedIds.has(title.id)),
  );
  return sort === "position" ? matches : sortBy(matches, [SORT_KEY_GETTERS[sort], getNameKey]);
}
