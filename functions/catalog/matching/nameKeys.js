import { normalizeName } from "@backrow/domain/titleNames";

const IGNORED_WORDS = new Set(["the", "a", "an", "and"]);
const NUMERAL_LABELS = new Set(["part", "chapter", "episode", "vol", "volume"]);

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
  NUMERAL_SPELLINGS.flatMap((words) => words.map((word, index) => [word, String(index + 1)])),
);

/** Returns "2" for "two" or "ii", and any other word unchanged. */
export function normalizeNumeral(word) {
  return NUMBERS_BY_WORD.get(word) ?? word;
}

function isNumeral(word) {
  return /^\d+$/.test(normalizeNumeral(word));
}

/** Equal for names that differ only in case, accents, punctuation or spacing. */
export function getExactKey(name) {
  return normalizeName(name).replaceAll(" ", "");
}

/** Also equal across articles and numeral spellings: "Godfather 2, The", "The Godfather Part II". */
export function getLooseKey(name) {
  const words = normalizeName(name).split(" ");
  return words
    .filter((word, index) => !(NUMERAL_LABELS.has(word) && isNumeral(words[index + 1])))
    .filter((word) => !IGNORED_WORDS.has(word))
    .map(normalizeNumeral)
    .join("");
}

/** Returns the words of name that are numerals, which tell one sequel from the next. */
export function getNumeralKey(name) {
  return normalizeName(name).split(" ").filter(isNumeral).join(" ");
}

/** Returns the main title, the last subtitle and both together, or [] without a subtitle. */
export function getShortNames(name) {
  const [mainTitle, ...subtitles] = name.split(/:\s|\s[-–]\s|(?:\sor)?\s\(/);
  const subtitle = subtitles.at(-1);
  return subtitle ? [mainTitle, subtitle, `${mainTitle} ${subtitle}`] : [];
}

/** Returns the prefixes of name that end before a colon, longest first. */
export function getColonPrefixes(name) {
  return [...name.matchAll(/[:：]/g)].map((match) => name.slice(0, match.index)).reverse();
}
