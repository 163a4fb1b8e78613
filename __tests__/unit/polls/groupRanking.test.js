import { findSharedGenre, rankTitlesForGroup } from "@backrow/domain/groupRanking";

function createTitle(id, genres, rating = 7) {
  return { id, genres, rating, popularity: 1000 };
}

function createMember(genreWeights, overrides) {
  return { genreWeights, savedTitleIds: new Set(), neighborScores: new Map(), ...overrides };
}

function getFirstTitleId(titles, members, subscribedTitleIds = new Set()) {
  return rankTitlesForGroup(titles, { members, subscribedTitleIds })[0].id;
}

const COMEDIES = [createTitle("a", ["Comedy"]), createTitle("b", ["Comedy"])];

test("prefers a title that all accept to one that the majority loves", () => {
  const titles = [createTitle("horror", ["Horror"]), createTitle("comedy", ["Comedy"])];
  const horrorFan = createMember({ Horror: 10, Comedy: 4 });
  const members = [horrorFan, horrorFan, horrorFan, createMember({ Romance: 10, Comedy: 4 })];

  expect(getFirstTitleId(titles, members)).toBe("comedy");
});

test("prefers a title that a member saved", () => {
  const members = [
    createMember({ Comedy: 1 }),
    createMember({ Comedy: 1 }, { savedTitleIds: new Set(["b"]) }),
  ];

  expect(getFirstTitleId(COMEDIES, members)).toBe("b");
});

test("prefers a neighbor of a member's titles", () => {
  const neighborScores = new Map([["b", { score: 0.5 }]]);

  expect(getFirstTitleId(COMEDIES, [createMember({ Comedy: 1 }, { neighborScores })])).toBe("b");
});

test("prefers a title on the host's services", () => {
  expect(getFirstTitleId(COMEDIES, [createMember({ Comedy: 1 })], new Set(["b"]))).toBe("b");
});

test("prefers a movie to an equally suitable show", () => {
  const titles = [
    { ...createTitle("show", ["Comedy"]), type: "show" },
    { ...createTitle("movie", ["Comedy"]), type: "movie" },
  ];

  expect(getFirstTitleId(titles, [createMember({ Comedy: 1 })])).toBe("movie");
});

test("falls back to rating when no member has data", () => {
  const titles = [createTitle("low", ["Drama"], 6), createTitle("high", ["Drama"], 9)];

  expect(getFirstTitleId(titles, [createMember({})])).toBe("high");
});

test("names a genre that every member likes", () => {
  const members = [createMember({ Horror: 2, Comedy: 1 }), createMember({ Comedy: 1 })];

  expect(findSharedGenre(createTitle("a", ["Horror", "Comedy"]), members)).toBe("Comedy");
});

test("names no shared genre when a member's taste is unknown", () => {
  expect(findSharedGenre(COMEDIES[0], [createMember({ Comedy: 1 }), createMember({})])).toBeNull();
});
