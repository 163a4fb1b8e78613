import { normalizeName } from "@backrow/domain/titleNames";

const IGNORED_WORDS = new Set(["the", "a", "an", "and"]);
const NUMERAL_LABELS = new Set(["part", "chapter", "episode", "vol", "volume"]);

// prettier-ignore
const NUMBERS_BY_WORD = new Map(Object.entries({
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17,
  eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60,
  seventy: 70, eighty: 80, ninety: 90,
  i: 1, ii: 2, iii: 3, iv: 4, v: 5, vi: 6, vii: 7, viii: 8, ix: 9, x: 10,
}));

/** Returns "2" for "two" or "ii", and any other word unchanged. */
export function normalizeNumeral(word) {
  return String(NUMBERS_BY_WORD.get(word) ?? word);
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
