import { createMovie } from "./titles.js";

/** Returns a card of the deck's pool: by default a drama movie from 2000 that is rated 7. */
export function createCard(name, overrides) {
  return createMovie(name, 2000, { baseScore: 0, serviceIds: [], ...overrides });
}

export function createCards(count, overrides) {
  return Array.from({ length: count }, (_, index) => createCard(`Card ${index}`, overrides));
}

export function getNames(titles) {
  return titles.map(({ name }) => name);
}

export function getIds(titles) {
  return titles.map(({ id }) => id);
}
