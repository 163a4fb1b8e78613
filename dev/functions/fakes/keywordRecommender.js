import { intersection, maxBy, orderBy } from "es-toolkit";
import { getWords, parseMood } from "./parseMood.js";

function matchTitle(title, mood, genreWeights) {
  const getWeight = (genre) => genreWeights[genre] ?? 0;
  const text = [title.name, title.plot, ...title.directors, ...(title.cast ?? [])].join(" ");
  const genres = intersection(title.genres, mood.genres);
  const keywords = intersection(mood.keywords, getWords(text));
  const tasteGenre = maxBy(
    title.genres.filter((genre) => getWeight(genre) > 0),
    getWeight,
  );
  const score =
    4 * Math.min(genres.length, 2) +
    5 * keywords.length +
    0.1 * getWeight(tasteGenre) +
    0.6 * (title.rating ?? 0) +
    0.3 * Math.log1p(title.popularity);
  return { title, genres, keywords, tasteGenre, score };
}

function describeMatch({ genres, keywords, tasteGenre }) {
  const [firstGenre, secondGenre] = genres.map((genre) => genre.toLowerCase());
  if (keywords.length > 0) return `A close match for “${keywords.join(" ")}”`;
  if (secondGenre) return `Just the mix of ${firstGenre} and ${secondGenre} for this mood`;
  if (firstGenre) return `A standout ${firstGenre} pick for this mood`;
  if (tasteGenre) return `Right in line with your taste for ${tasteGenre.toLowerCase()}`;
  return "A crowd favorite you haven't seen yet";
}

function buildReason(match) {
  const leadActor = match.title.cast?.[0];
  return `${describeMatch(match)}${leadActor ? `, with ${leadActor} in the lead` : ""}.`;
}

/** Returns a language model stand-in that ranks `loadTitles()` by keywords and taste. */
export function createKeywordRecommender(loadTitles) {
  return {
    async recommendTitles({ prompt, taste, candidateCount }) {
      const mood = parseMood(prompt);
      const seenTitles = [...taste.watchedTitles, ...taste.favoriteTitles];
      const matches = loadTitles()
        .filter((title) => !mood.type || title.type === mood.type)
        .filter((title) => intersection(title.genres, mood.excludedGenres).length === 0)
        .filter(
          ({ name, year }) => !seenTitles.some((seen) => seen.name === name && seen.year === year),
        )
        .map((title) => matchTitle(title, mood, taste.genreWeights));

      return orderBy(matches, ["score"], ["desc"])
        .slice(0, candidateCount)
        .map((match) => {
          const { name, year, type } = match.title;
          return { name, year, type, reason: buildReason(match) };
        });
    },
  };
}
