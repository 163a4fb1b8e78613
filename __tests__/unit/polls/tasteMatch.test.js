import { computeTasteMatch, getOpinions } from "@backrow/domain/tasteMatch";
import { range } from "es-toolkit";

function createOpinions({ genre, value = 1, count = 5 }) {
  return range(count).map((index) => ({
    title: { id: `${genre}-${index}`, genres: [genre] },
    value,
  }));
}

const HORROR_FAN = createOpinions({ genre: "Horror" });

test("is 100% for equal opinions", () => {
  expect(computeTasteMatch(HORROR_FAN, HORROR_FAN).percent).toBe(100);
});

test("is 0% for opposite opinions of the same titles", () => {
  const opinions = createOpinions({ genre: "Horror", value: -1 });

  expect(computeTasteMatch(HORROR_FAN, opinions)).toEqual({
    percent: 0,
    sharedGenres: [],
    sharedTitles: [],
  });
});

test("is 0% without a common title or genre", () => {
  expect(computeTasteMatch(HORROR_FAN, createOpinions({ genre: "Romance" })).percent).toBe(0);
});

test("is withheld when one user has four opinions", () => {
  expect(computeTasteMatch(HORROR_FAN, createOpinions({ genre: "Horror", count: 4 }))).toBeNull();
});

test("names the genres that both users like", () => {
  const opinions = [...createOpinions({ genre: "Romance" }), ...HORROR_FAN.slice(0, 1)];

  expect(computeTasteMatch(HORROR_FAN, opinions).sharedGenres).toEqual(["Horror"]);
});

test("takes the review of a title that is also a favorite", () => {
  const title = { id: "a", genres: [] };

  expect(getOpinions({ favorites: [{ title }], reviews: [{ title, stars: 4 }] })).toEqual([
    { title, value: 0.5 },
  ]);
});
