import { normalizeName } from "@backrow/domain/titleNames";

const IGNORED_WORDS = new Set(["the", "a", "an", "and", "part", "chapter", "vol", "volume"]);

const NUMERAL_SPELLINGS = [
  [
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
    "eleven",
    "twelve",
  ],
  ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x"],
];

const NUMBERS_BY_WORD = new Map(
  NUMERAL_SPELLINGS.flatMap((words) => words.map((word, index) => [word, index + 1])),
);

/** Equal for names that differ only in case, accents, punctuation or spacing. */
export function getExactKey(name) {
  return normalizeName(name).replaceAll(" ", "");
}

/** Also equal across articles and numeral spellings: "Godfather 2, The", "The Godfather Part II". */
export function getLooseKey(name) {
  return normalizeName(name)
    .split(" ")
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => NUMBERS_BY_WORD.get(word) ?? word)
    .join("");
}

/** Returns the main title and the subtitle of a name that has both, otherwise []. */
export function splitSubtitle(name) {
  const match = /^(.+?)(?::\s|\s[-–]\s|(?:\sor)?\s\()(.+)$/.exec(name);
  return match ? [match[1], match[2]] : [];
}

/** Returns the prefixes of name that end before a colon, longest first. */
export function getColonPrefixes(name) {
  return [...name.matchAll(/[:：]/g)].map((match) => name.slice(0, match.index)).reverse();
}
