import { createKeywordRecommender } from "../../../dev/functions/fakes/keywordRecommender";
import { createMovie, createShow } from "../../support/titles";

const recommender = createKeywordRecommender(() => [
  createMovie("The Cellar", 2001, { genres: ["Horror"] }),
  createMovie("Two Tickets", 2002, { genres: ["Comedy", "Romance"] }),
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
])("ranks $expected first for the prompt $prompt", async ({ prompt, expected }) => {
  expect((await recommendNames(prompt))[0]).toBe(expected);
});

test("leaves out a genre that the prompt rules out", async () => {
  expect(await recommendNames("nothing too scary")).not.toContain("The Cellar");
});

test("follows the taste when no word of the prompt matches", async () => {
  expect((await recommendNames("zzz", { genreWeights: { "Sci-Fi": 5 } }))[0]).toBe("Orbit");
});

test.each(["watchedTitles", "favoriteTitles"])("leaves out %s", async (field) => {
  const names = await recommendNames("scary", { [field]: [{ name: "The Cellar", year: 2001 }] });

  expect(names).not.toContain("The Cellar");
});
