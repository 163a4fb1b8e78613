import { createKeywordRecommender } from "../../../dev/functions/fakes/keywordRecommender";
import { createMovie, createShow } from "../../support/titles";

const recommender = createKeywordRecommender(() => [
  createMovie("The Cellar", 2001, { genres: ["Horror"], language: "Korean" }),
  createMovie("The Attic", 1994, { genres: ["Horror"], rating: 5, runtimeMinutes: 80 }),
  createMovie("Two Tickets", 2002, { genres: ["Comedy", "Romance"], cast: ["Ada Li"] }),
  createMovie("The Keeper", 2003, { plot: "A widow tends a lighthouse." }),
  createShow("Orbit", 2004, { genres: ["Sci-Fi"] }),
]);

async function recommendNames(prompt, taste) {
  const candidates = await recommender.recommendTitles({
    prompt,
    candidateCount: 8,
    taste: { genreWeights: {}, watchedTitles: [], favoriteTitles: [], ...taste },
  });
  return candidates.map((candidate) => candidate.name);
}

test.each([
  { prompt: "Make me laugh", expected: "Two Tickets" },
  { prompt: "set in a lighthouse", expected: "The Keeper" },
  { prompt: "a series to binge", expected: "Orbit" },
  { prompt: "anything with Ada Li", expected: "Two Tickets" },
  { prompt: "something Korean", expected: "The Cellar" },
  { prompt: "90s horror", expected: "The Attic" },
  { prompt: "horror under 90 minutes", expected: "The Attic" },
  { prompt: "something like The Cellar", expected: "The Attic" },
])("ranks $expected first for the prompt $prompt", async ({ prompt, expected }) => {
  expect((await recommendNames(prompt))[0]).toBe(expected);
});

test.each(["nothing too scary", "I don't want anything scary"])(
  "leaves out horror for the prompt %s",
  async (prompt) => {
    expect(await recommendNames(prompt)).not.toContain("The Cellar");
  },
);

test("ranks the mood above a word that a plot happens to contain", async () => {
  expect((await recommendNames("creepy, the kind that tends to linger"))[0]).toBe("The Cellar");
});

test("follows the taste when no word of the prompt matches", async () => {
  expect((await recommendNames("zzz", { genreWeights: { "Sci-Fi": 5 } }))[0]).toBe("Orbit");
});

test.each(["watchedTitles", "favoriteTitles"])("leaves out %s", async (field) => {
  const names = await recommendNames("scary", { [field]: [{ name: "The Cellar", year: 2001 }] });

  expect(names).not.toContain("The Cellar");
});
