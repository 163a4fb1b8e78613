import { clamp } from "es-toolkit";

export const RATING_SCALES = [5, 10, 100];

const MAX_RATING_LENGTH = 40;
const NUMBER_PATTERN =
  /^(?<score>\d*\.?\d+(e[+-]?\d+)?)\s*((\/|out of|of)\s*(?<scale>\d+))?\s*(?<unit>%|stars?|★)?$/i;
const SYMBOL_PATTERN = /^(?<stars>[★⭐*]*)(?<half>\.5)?☆*$/u;

/** Returns `{ score, scale }`, with a null scale unless value states one, or null. */
function parseScore(value) {
  if (value === "" || value.length > MAX_RATING_LENGTH) {
    return null;
  }
  const text = value
    .replace(/\s*½/, ".5")
    .normalize("NFKC")
    .replace(/\p{Variation_Selector}/gu, "")
    .replace(",", ".");
  const number = NUMBER_PATTERN.exec(text)?.groups;
  if (number) {
    const scale = number.unit === "%" ? 100 : Number(number.scale) || null;
    return { score: Number(number.score), scale };
  }
  const symbols = SYMBOL_PATTERN.exec(text)?.groups;
  return symbols ? { score: symbols.stars.length + (symbols.half ? 0.5 : 0), scale: 5 } : null;
}

/** Returns value as 0.5 to 5 stars, or null when it is not a rating from 0 to its scale. */
export function parseStars(value, defaultScale) {
  const rating = parseScore(value);
  const scale = rating?.scale ?? defaultScale;
  // Zero is a score only out of 100. On shorter scales it usually marks an unrated title.
  if (!rating || rating.score > scale || (rating.score === 0 && scale !== 100)) {
    return null;
  }
  return clamp(Math.round((rating.score * 10) / scale) / 2, 0.5, 5);
}

function findSmallestScale(score) {
  return RATING_SCALES.find((scale) => score <= scale);
}

/**
 * Returns `{ scale, isCertain }` from a column's label ("Rating (1-10)") or its values, or null
 * when no value needs a scale. A few scores far above the rest may be typing errors.
 */
export function inferRatingScale(label, values) {
  const scores = values
    .map(parseScore)
    .filter((rating) => rating?.scale === null && findSmallestScale(rating.score))
    .map((rating) => rating.score)
    .sort((first, second) => first - second);
  if (scores.length === 0) {
    return null;
  }
  const labelScale = Number(label.match(/\d+/g)?.at(-1));
  if (RATING_SCALES.includes(labelScale)) {
    return { scale: labelScale, isCertain: true };
  }
  const [medianScale, scale, maxScale] = [0.5, 0.75, 1].map((rank) =>
    findSmallestScale(scores[Math.round(rank * (scores.length - 1))]),
  );
  return { scale, isCertain: medianScale === maxScale };
}
