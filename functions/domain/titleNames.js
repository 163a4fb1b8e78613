import { deburr } from "es-toolkit";

/**
 * Returns name as lower-case words separated by single spaces, without Latin accents or
 * punctuation. Letters of other scripts remain.
 */
export function normalizeName(name) {
  return deburr(name.normalize("NFKD"))
    .toLowerCase()
    .replace(/['’‘`]/g, "")
    .replace(/&/g, " and ")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();
}

/** Splits "Dune (1984)" into its name and year. year is null without a final "(YYYY)". */
export function splitFinalYear(text) {
  const match = /^(.*\S)\s*\((\d{4})\)\s*$/.exec(text);
  return match ? { name: match[1], year: Number(match[2]) } : { name: text, year: null };
}
