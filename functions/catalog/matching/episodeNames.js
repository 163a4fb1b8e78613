const SEASON_LABEL_PATTERNS = [
  /[\s:：,(–-]{1,3}(season|series|saison|staffel|temporada|stagione|seizoen|シーズン|s)\s?\d\d?(?!\d)/i,
  /\s?:\s(limited series|mini-?s[eé]ries?):/i,
  /\s?:\sepisode \d+$/i,
];

/** Returns the prefixes of name that end before a colon, longest first. */
export function getColonPrefixes(name) {
  return [...name.matchAll(/[:：]/g)].map((match) => name.slice(0, match.index).trim()).reverse();
}

/** Returns "Dark" for "Dark: Season 1: Secrets" or "Dark S2", and null without a season label. */
export function getNameBeforeSeason(name) {
  const labelIndexes = SEASON_LABEL_PATTERNS.map((pattern) => name.search(pattern));
  const labelIndex = labelIndexes.find((index) => index > 0);
  return labelIndex ? name.slice(0, labelIndex) : null;
}

/** Returns the likeliest name of the show, assuming that name is an episode's or a show's own. */
export function guessShowName(name) {
  const prefixes = getColonPrefixes(name);
  return getNameBeforeSeason(name) ?? prefixes[1] ?? prefixes[0] ?? name;
}
