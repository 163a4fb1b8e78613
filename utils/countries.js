import { countries } from "countries-list";
import { deburr, sortBy } from "es-toolkit";

function normalizeText(text) {
  return deburr(text).trim().toLowerCase();
}

const COUNTRIES = sortBy(
  Object.entries(countries).map(([code, { name, native, alias = [] }]) => ({
    code,
    name,
    searchText: normalizeText([name, native, ...alias].join("\n")),
  })),
  ["searchText"],
);

export function isCountryCode(code) {
  return code in countries;
}

export function getCountryName(code) {
  return countries[code]?.name ?? code;
}

/** Returns the countries whose code, English name, native name or alias matches query. */
export function searchCountries(query) {
  const text = normalizeText(query);
  return COUNTRIES.filter(
    ({ code, searchText }) => code.toLowerCase() === text || searchText.includes(text),
  );
}
