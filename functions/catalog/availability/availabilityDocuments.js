import { getAvailabilityId } from "@backrow/domain/availability";
import { groupBy, isEqual, partition, uniq, uniqWith } from "es-toolkit";

export const WEB_CHANNEL_SOURCE_NAME = "TVmaze";

export function getDocumentId({ titleId, country }) {
  return getAvailabilityId(titleId, country);
}

/** Returns one document per title and country. It takes the date of its oldest data. */
export function mergeAvailability(documents) {
  return Object.values(groupBy(documents, getDocumentId)).map((group) => ({
    titleId: group[0].titleId,
    country: group[0].country,
    services: uniqWith(
      group.flatMap((document) => document.services),
      isEqual,
    ),
    sourceNames: uniq(group.flatMap((document) => document.sourceNames)),
    updatedAt: Math.min(...group.map((document) => document.updatedAt)),
  }));
}

/** Returns the availability that a saved title's webChannel implies. */
export function mapWebChannelAvailability({ id, webChannel, cachedAt }) {
  return {
    titleId: id,
    country: webChannel.country,
    services: [{ serviceId: webChannel.serviceId, kind: "subscription" }],
    sourceNames: [WEB_CHANNEL_SOURCE_NAME],
    updatedAt: cachedAt,
  };
}

/** Joins the rows of an availability file to titles by IMDb id. */
export function mapAvailabilityRows(rows, { titles, sourceName }) {
  const titleIdsByImdbId = new Map(titles.map((title) => [title.imdbId, title.id]));
  const [knownRows, unknownRows] = partition(rows, (row) => titleIdsByImdbId.has(row.imdbId));
  const documents = knownRows.map(({ imdbId, country, serviceId, kind, snapshotDate }) => ({
    titleId: titleIdsByImdbId.get(imdbId),
    country,
    services: [{ serviceId, kind }],
    sourceNames: [sourceName],
    updatedAt: Date.parse(snapshotDate),
  }));
  return { documents: mergeAvailability(documents), unknownRowCount: unknownRows.length };
}
