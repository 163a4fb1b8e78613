import { AppError } from "@backrow/domain/errors";
import { getLimits } from "@backrow/domain/limits";
import { buildPool } from "./buildPool.js";
import { readFriendFavorites } from "./friendFavorites.js";
import { readNeighbors } from "./neighbors/store.js";

function assertFilterAllowed({ serviceIds }, limits) {
  if (serviceIds.length > 0 && !limits.platformFilter) {
    throw new AppError(
      "platformFilter-limit",
      `filter.serviceIds must be empty without Pro, received ${serviceIds.join(", ")}`,
    );
  }
}

async function filterByServices(catalog, titles, { country, serviceIds }) {
  if (serviceIds.length === 0) {
    return titles;
  }
  const availableIds = await catalog.getTitleIdsOnServices(country, serviceIds);
  return titles.filter(({ id }) => availableIds.has(id));
}

/** Adds to each card the `serviceIds` whose subscription includes it in country. */
async function addServiceIds(catalog, cards, country) {
  const titleIds = cards.map(({ id }) => id);
  const offersByTitleId = await catalog.getAvailability(titleIds, country);
  return cards.map((card) => ({
    ...card,
    serviceIds: (offersByTitleId.get(card.id) ?? [])
      .filter(({ kind }) => kind === "subscription")
      .map(({ serviceId }) => serviceId),
  }));
}

/** Returns about 350 cards, from which the phone selects and ranks after each swipe. */
export async function getDeckPool(context, { userId, user, input }) {
  const { catalog, firestore, getNow } = context;
  const { country } = user;
  const { serviceIds } = input.filter;
  assertFilterAllowed(input.filter, getLimits(user, getNow()));

  const [index, neighborsByTitleId, friendNamesByTitleId] = await Promise.all([
    catalog.getIndex(),
    readNeighbors(context),
    readFriendFavorites(firestore, userId),
  ]);
  const titles = await filterByServices(catalog, index.titles, { country, serviceIds });
  const cards = buildPool(
    { titles, titlesById: index.titlesById, neighborsByTitleId, friendNamesByTitleId },
    input,
  );
  return { cards: await addServiceIds(catalog, cards, country) };
}
