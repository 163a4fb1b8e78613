import { AppError } from "@backrow/domain/errors";
import { createGenreSimilarity, getTopItems } from "@backrow/domain/ranking";
import { getTitleSummary } from "@backrow/domain/titles";
import { uniqBy } from "es-toolkit";
import { readNeighbors } from "./neighbors/store.js";

const SIMILAR_TITLE_COUNT = 12;

const FACTORS = { genreSimilarity: 10, sameType: 2, sameLanguage: 1, sameEra: 1 };
const MAX_ERA_YEAR_DIFFERENCE = 10;

function findTitlesByGenre(titles, sourceTitle) {
  const getSimilarity = createGenreSimilarity(
    Object.fromEntries(sourceTitle.genres.map((genre) => [genre, 1])),
  );
  const getScore = ({ genres, type, language, year, popularity }) =>
    FACTORS.genreSimilarity * getSimilarity(genres) +
    (type === sourceTitle.type ? FACTORS.sameType : 0) +
    (language === sourceTitle.language ? FACTORS.sameLanguage : 0) +
    (Math.abs(year - sourceTitle.year) <= MAX_ERA_YEAR_DIFFERENCE ? FACTORS.sameEra : 0) +
    Math.log1p(popularity);
  const otherTitles = titles.filter(({ id }) => id !== sourceTitle.id);
  return getTopItems(otherTitles, SIMILAR_TITLE_COUNT, getScore);
}

/** Returns the title's neighbors, followed by popular titles of its genres when they are few. */
export async function getSimilarTitles(context, { input: { titleId } }) {
  const [{ titles, titlesById }, neighborsByTitleId] = await Promise.all([
    context.catalog.getIndex(),
    readNeighbors(context),
  ]);
  const sourceTitle =
    titlesById.get(titleId) ?? (await context.catalog.getTitles([titleId])).get(titleId);
  if (!sourceTitle) {
    throw new AppError("title-not-found", `titles/${titleId} does not exist`);
  }

  const neighborTitles = (neighborsByTitleId.get(titleId) ?? [])
    .map(([neighborId]) => titlesById.get(neighborId))
    .filter(Boolean);
  const similarTitles = uniqBy(
    [...neighborTitles, ...findTitlesByGenre(titles, sourceTitle)],
    ({ id }) => id,
  );
  return { titles: similarTitles.slice(0, SIMILAR_TITLE_COUNT).map(getTitleSummary) };
}
