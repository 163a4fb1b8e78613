import { EMPTY_DECK_FILTER } from "@backrow/domain/deckFilter";
import { applySwipe, rebuildQueue, revertSwipe } from "@backrow/domain/deckQueue";
import { createCard, createCards, getNames } from "../../support/cards";

function createDeck({ genreWeights = {}, ...fields }) {
  const deck = { filter: EMPTY_DECK_FILTER, queue: [], recentSwipes: [], ...fields };
  return rebuildQueue(deck, { genreWeights, keptCount: 0 });
}

function createSwipes(count, action, cardFields) {
  return createCards(count, cardFields).map((card) => ({ card, action }));
}

test("selects the ten cards with the highest selection scores", () => {
  const relevantCards = createCards(10, { baseScore: 5, rating: 6 });
  const cards = [createCard("Obscure", { baseScore: 1, rating: 9.9 }), ...relevantCards];

  expect(createDeck({ cards }).queue).toEqual(relevantCards);
});

test("orders the selected cards by the ranking formula", () => {
  const cards = [
    createCard("Heat", { baseScore: 30, rating: 7 }),
    createCard("Ran", { rating: 8 }),
  ];

  expect(getNames(createDeck({ cards }).queue)).toEqual(["Ran", "Heat"]);
});

test("selects the genre that the last three favorites share", () => {
  const cards = [...createCards(10, { baseScore: 10 }), createCard("Saw", { genres: ["Horror"] })];
  const recentSwipes = createSwipes(3, "favorite", { genres: ["Horror"] });

  expect(getNames(createDeck({ cards, recentSwipes }).queue)).toContain("Saw");
});

test("selects the rarer of two genres that the last three favorites share", () => {
  const dramas = createCards(10, { genres: ["Drama"], baseScore: 10 });
  const cards = [...dramas, createCard("Saw", { genres: ["Horror"] })];
  const recentSwipes = createSwipes(3, "favorite", { genres: ["Drama", "Horror"] });

  expect(getNames(createDeck({ cards, recentSwipes }).queue)).toContain("Saw");
});

test("gives no bonus to the genre of two favorites", () => {
  const cards = [...createCards(10, { baseScore: 10 }), createCard("Saw", { genres: ["Horror"] })];
  const recentSwipes = createSwipes(2, "favorite", { genres: ["Horror"] });

  expect(getNames(createDeck({ cards, recentSwipes }).queue)).not.toContain("Saw");
});

test("follows five movies with a show", () => {
  const cards = [...createCards(10, { baseScore: 10 }), createCard("Dark", { type: "show" })];

  expect(createDeck({ cards, recentSwipes: createSwipes(5, "skip") }).queue[0].name).toBe("Dark");
});

test("follows five dramas with another genre", () => {
  const cards = [...createCards(10), createCard("Airplane!", { genres: ["Comedy"] })];
  const recentSwipes = createSwipes(5, "watchlist", { genres: ["Drama"] });

  const { queue } = createDeck({ cards, recentSwipes, genreWeights: { Drama: 20 } });

  expect(queue[0].name).toBe("Airplane!");
});

test("continues a run when the pool holds nothing else", () => {
  const deck = createDeck({ cards: createCards(3), recentSwipes: createSwipes(5, "skip") });

  expect(deck.queue).toHaveLength(3);
});

test("applies the platform filter to the stored cards", () => {
  const cards = [createCard("Heat"), createCard("Roma", { serviceIds: ["netflix"] })];
  const filter = { ...EMPTY_DECK_FILTER, serviceIds: ["netflix"] };

  expect(getNames(createDeck({ cards, filter }).queue)).toEqual(["Roma"]);
});

test("ranks the cards again after a swipe, except the one that was visible underneath", () => {
  const deck = createDeck({
    cards: [
      createCard("Alien", { genres: ["Horror"], rating: 9 }),
      createCard("Heat", { rating: 8 }),
      createCard("Ran", { rating: 7 }),
      createCard("Saw", { genres: ["Horror"], rating: 6 }),
    ],
  });

  const { queue } = applySwipe(deck, {
    card: deck.queue[0],
    action: "favorite",
    genreWeights: { Horror: 2 },
  });

  expect(getNames(queue)).toEqual(["Heat", "Saw", "Ran"]);
});

test("restores the deck when a swipe is reverted", () => {
  const deck = createDeck({ cards: createCards(3) });
  const [card] = deck.queue;

  const swipedDeck = applySwipe(deck, { card, action: "skip", genreWeights: {} });

  expect(revertSwipe(swipedDeck, card)).toEqual(deck);
});
