import { difference, intersection, maxBy, orderBy, sumBy } from "es-toolkit";
import { buildReason } from "./buildReason.js";
import { getWords, parsePrompt } from "./parsePrompt.js";

/** Returns the title that the request names, as in "something like Alien". */
function findExample(titles, { text }) {
  const [, exampleText = ""] = text.match(/\b(?:liked?|loved|similar to) (.+)/) ?? [];
  const exampleKey = `${getWords(exampleText).join(" ")} `;
  const examples = titles.filter(({ name }) =>
    exampleKey.startsWith(`${getWords(name).join(" ")} `),
  );
  return maxBy(examples, ({ name }) => name.length);
}

function meetsConstraints(title, request) {
  return (
    (!request.type || title.type === request.type) &&
    title.year >= request.minYear &&
    title.year <= request.maxYear &&
    (title.runtimeMinutes ?? 0) <= request.maxRuntimeMinutes &&
    intersection(title.genres, request.excludedGenres).length === 0
  );
}

/** Returns the Jaccard index of the title's genres and `genres`. */
function getGenreOverlap(title, genres) {
  const sharedCount = intersection(title.genres, genres).length;
  return sharedCount && sharedCount / (title.genres.length + genres.length - sharedCount);
}

function scoreMood(title, { genres, avoidedGenres = [], plotPattern }, requestedGenres) {
  const clashingGenres = intersection(title.genres, difference(avoidedGenres, requestedGenres));
  const hasMatchingPlot = plotPattern?.test(title.plot?.toLowerCase() ?? "");
  return (
    6 + 2 * getGenreOverlap(title, genres) + (hasMatchingPlot ? 3 : 0) - 2 * clashingGenres.length
  );
}

function matchTitle(title, { request, example, genreWeights }) {
  const isRequested = (name) => request.text.includes(name.toLowerCase());
  const getWeight = (genre) => genreWeights[genre] ?? 0;
  const requestedGenres = request.moods.map(({ genres }) => genres[0]);
  const moods = request.moods.filter(({ genres }) => title.genres.includes(genres[0]));
  const person = [...title.directors, ...(title.cast ?? [])].find(
    (name) => name.includes(" ") && isRequested(name),
  );
  const keywords = intersection(request.keywords, getWords(`${title.name} ${title.plot ?? ""}`));
  const tasteGenre = maxBy(
    title.genres.filter((genre) => getWeight(genre) > 0),
    getWeight,
  );
  // Beside a recognized mood, a shared word is usually a coincidence.
  const keywordWeight = request.moods.length > 0 || example ? 0.5 : 5;
  const score =
    sumBy(moods, (mood) => scoreMood(title, mood, requestedGenres)) +
    (person ? 12 : 0) +
    (title.language && isRequested(title.language) ? 12 : 0) +
    (example ? 8 * getGenreOverlap(title, example.genres) : 0) +
    (example ? 4 * intersection(title.directors, example.directors).length : 0) +
    keywordWeight * keywords.length +
    0.1 * getWeight(tasteGenre) +
    0.6 * (title.rating ?? 0) +
    0.3 * Math.log1p(title.popularity);
  return { title, person, example, moods, keywords, tasteGenre, score };
}

/** Returns a language model stand-in that ranks `loadTitles()` by keywords and taste. */
export function createKeywordRecommender(loadTitles) {
  return {
    async recommendTitles({ prompt, taste, candidateCount }) {
      const titles = loadTitles();
      const request = parsePrompt(prompt);
      const example = findExample(titles, request);
      const seenTitles = [...taste.watchedTitles, ...taste.favoriteTitles];
      const matches = titles
        .filter((title) => title !== example && meetsConstraints(title, request))
        .filter(
          ({ name, year }) => !seenTitles.some((seen) => seen.name === name && seen.year === year),
        )
        .map((title) => matchTitle(title, { request, example, genreWeights: taste.genreWeights }));

      return orderBy(matches, ["score"], ["desc"])
        .slice(0, candidateCount)
        .map((match, index) => {
          const { name, year, type } = match.title;
          return { name, year, type, reason: buildReason(match, index) };
        });
    },
  };
}
