import { range } from "es-toolkit";
import { computeNeighbors } from "../../../functions/deck/neighbors/compute";
import { groupLikesByUser } from "../../../functions/deck/neighbors/publicLikes";
import { scoreNeighbors } from "../../../functions/deck/neighbors/score";

function createUsers(count, titleIds) {
  return range(count).map(() => titleIds);
}

describe("computeNeighbors", () => {
  test("links two titles that three users like", () => {
    expect(Object.fromEntries(computeNeighbors(createUsers(3, ["alien", "jaws"])))).toEqual({
      alien: [["jaws", 1]],
      jaws: [["alien", 1]],
    });
  });

  test("does not link two titles that only two users share", () => {
    const users = [...createUsers(2, ["alien", "jaws"]), ["alien"], ["jaws"]];

    expect(computeNeighbors(users).size).toBe(0);
  });

  test("weights a title that everyone likes below one that only this title's fans like", () => {
    const users = [
      ...createUsers(3, ["alien", "titanic", "aliens"]),
      ...createUsers(9, ["titanic"]),
    ];

    expect(computeNeighbors(users).get("alien")).toEqual([
      ["aliens", 1],
      ["titanic", 0.5],
    ]);
  });

  test("keeps 40 neighbors of a title", () => {
    const users = createUsers(3, range(60).map(String));

    expect(computeNeighbors(users).get("0")).toHaveLength(40);
  });
});

describe("groupLikesByUser", () => {
  test("counts a title once for a user who both saved and rated it", () => {
    const like = { userId: "maya", titleId: "alien" };

    expect(groupLikesByUser([like, like])).toEqual([["alien"]]);
  });

  test("keeps 500 likes of a user", () => {
    const likes = range(600).map((index) => ({ userId: "maya", titleId: String(index) }));

    expect(groupLikesByUser(likes)[0]).toHaveLength(500);
  });
});

describe("scoreNeighbors", () => {
  const neighbors = new Map(
    Object.entries({
      alien: [
        ["aliens", 1],
        ["predator", 0.8],
      ],
      rambo: [["predator", 0.6]],
    }),
  );
  const seeds = [
    { titleId: "alien", weight: 1 },
    { titleId: "rambo", weight: 2 },
  ];

  test("adds the contributions of several seeds", () => {
    const scores = scoreNeighbors(neighbors, seeds);

    expect(scores.get("predator").score).toBeCloseTo(2 * scores.get("aliens").score);
  });

  test("names the seed that contributed most", () => {
    expect(scoreNeighbors(neighbors, seeds).get("predator").seed.titleId).toBe("rambo");
  });

  test("omits titles that are not candidates", () => {
    const scores = scoreNeighbors(neighbors, seeds, (titleId) => titleId !== "predator");

    expect([...scores.keys()]).toEqual(["aliens"]);
  });
});
