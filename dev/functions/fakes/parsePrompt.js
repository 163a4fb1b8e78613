import { MOODS } from "./moods.js";

const STOP_WORDS = new Set(
  `about anything could feel film from give good great have just like make minutes mood movie night
  please really series short show some something story that this tonight under want watch what where
  will with`.split(/\s+/),
);

const NEGATION_PATTERN =
  /\b(?:no|not|nothing|without|don['’]t want)(?: (?:an?|anything|too|very))* \S+/g;

const SHORT_RUNTIME_MINUTES = 100;
const LAST_CLASSIC_YEAR = 1979;

export function getWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function findMoods(text) {
  return MOODS.filter(({ prefixes }) =>
    new RegExp(`\\b(?:${prefixes.replaceAll(" ", "|")})`).test(text),
  );
}

function findTitleType(text) {
  if (/\b(?:series|tv|binge|sitcom|episodes?|shows?(?! me))\b/.test(text)) return "show";
  if (/\b(?:movie|film)s?\b/.test(text)) return "movie";
  return null;
}

function findYearRange(text) {
  const decadeDigits = text.match(/\b(?:19|20)?(\d0)['’]?s\b/)?.[1];
  if (decadeDigits) {
    const minYear = Number(decadeDigits) + (Number(decadeDigits) < 30 ? 2000 : 1900);
    return { minYear, maxYear: minYear + 9 };
  }
  return { minYear: 0, maxYear: /\b(?:classic|old\b)/.test(text) ? LAST_CLASSIC_YEAR : Infinity };
}

function findMaxRuntimeMinutes(text) {
  const [, count, unit] = text.match(/\b(\d+) ?(min|h)/) ?? [];
  if (count) return Number(count) * (unit === "h" ? 60 : 1);
  return /\b(?:short|quick)\b/.test(text) ? SHORT_RUNTIME_MINUTES : Infinity;
}

/** Returns what prompt asks for, and the genres that it rules out. */
export function parsePrompt(prompt) {
  const negatedText = prompt.toLowerCase().match(NEGATION_PATTERN)?.join(" ") ?? "";
  const text = prompt.toLowerCase().replace(NEGATION_PATTERN, "");
  return {
    text,
    moods: findMoods(text),
    excludedGenres: findMoods(negatedText).map(({ genres }) => genres[0]),
    type: findTitleType(text),
    ...findYearRange(text),
    maxRuntimeMinutes: findMaxRuntimeMinutes(text),
    keywords: getWords(text).filter((word) => word.length > 3 && !STOP_WORDS.has(word)),
  };
}
