import * as listCleanup from "../../../functions/library/cleanUpList";
import { readAdminDocument } from "../../support";
import {
  ALIEN_ID,
  HEAT_ID,
  JAWS_ID,
  applyMutations,
  createCustomList,
  createServerUser,
  readListTitleIds,
} from "../../support/library";

async function createSharedList(titleIds) {
  const [owner, member] = await Promise.all([createServerUser(), createServerUser()]);
  return { owner, member, listId: await createCustomList(owner, { members: [member], titleIds }) };
}

function buildCreation(user, suffix, name = "Picks") {
  return { type: "createList", listId: `${user.uid}_${suffix}`, name, visibility: "private" };
}

describe("creation", () => {
  test("refuses a free user's fourth list", async () => {
    const user = await createServerUser();

    const refusalCodes = await applyMutations(
      user,
      ["a", "b", "c", "d"].map((suffix) => buildCreation(user, suffix)),
    );

    expect(refusalCodes).toEqual(["customLists-limit"]);
  });

  test("deleting a list frees its slot", async () => {
    const user = await createServerUser();
    await applyMutations(
      user,
      ["a", "b", "c"].map((suffix) => buildCreation(user, suffix)),
    );

    const refusalCodes = await applyMutations(user, [
      { type: "deleteList", listId: `${user.uid}_a` },
      buildCreation(user, "d"),
    ]);

    expect(refusalCodes).toEqual([]);
  });

  test("a joined list does not count toward the limit", async () => {
    const { member } = await createSharedList();

    expect(
      await applyMutations(
        member,
        ["a", "b", "c"].map((suffix) => buildCreation(member, suffix)),
      ),
    ).toEqual([]);
  });

  test.each([
    ["blank", "  "],
    ["61-character", "x".repeat(61)],
  ])("refuses a %s name", async (_, name) => {
    const user = await createServerUser();

    expect(await applyMutations(user, [buildCreation(user, "a", name)])).toEqual(["invalid-input"]);
  });

  test("replaces an unpaired surrogate in a name", async () => {
    const user = await createServerUser();

    await applyMutations(user, [buildCreation(user, "a", "🍿 Picks \ud83c")]);

    expect((await readAdminDocument(`lists/${user.uid}_a`)).name).toBe("🍿 Picks \ufffd");
  });

  test("refuses an id under another user's prefix", async () => {
    const user = await createServerUser();

    expect(await applyMutations(user, [buildCreation({ uid: "other" }, "a")])).toEqual([
      "invalid-input",
    ]);
  });
});

describe("ownership", () => {
  test.each(["want", "watched", "favorites"])("the %s list cannot be deleted", async (kind) => {
    const user = await createServerUser();

    expect(
      await applyMutations(user, [{ type: "deleteList", listId: `${user.uid}_${kind}` }]),
    ).toEqual(["system-list"]);
  });

  test.each([
    { type: "deleteList" },
    { type: "updateList", visibility: "public" },
    { type: "removeListMember", memberId: "other" },
  ])("refuses $type from a member", async (mutation) => {
    const { member, listId } = await createSharedList();

    expect(await applyMutations(member, [{ ...mutation, listId }])).toEqual(["not-list-owner"]);
  });

  test("refuses an item from a stranger on a public list", async () => {
    const [owner, stranger] = await Promise.all([createServerUser(), createServerUser()]);
    const listId = await createCustomList(owner, { visibility: "public" });

    expect(
      await applyMutations(stranger, [{ type: "addListItem", listId, titleId: ALIEN_ID }]),
    ).toEqual(["not-list-member"]);
  });

  test("a refused deletion starts no cleanup of the owner's list", async () => {
    const { member, listId } = await createSharedList();
    const cleanUpList = jest.spyOn(listCleanup, "cleanUpList");

    await applyMutations(member, [{ type: "deleteList", listId }]);

    expect(cleanUpList).not.toHaveBeenCalled();
  });

  test("deleting a list deletes its items", async () => {
    const { owner, listId } = await createSharedList([ALIEN_ID]);

    await applyMutations(owner, [{ type: "deleteList", listId }]);

    expect(await readListTitleIds(listId)).toEqual([]);
  });
});

describe("membership", () => {
  test("a member's items stay after they leave", async () => {
    const { owner, member, listId } = await createSharedList();

    await applyMutations(member, [
      { type: "addListItem", listId, titleId: ALIEN_ID },
      { type: "leaveList", listId },
    ]);

    expect(await readAdminDocument(`lists/${listId}`)).toMatchObject({ memberIds: [owner.uid] });
    expect(await readListTitleIds(listId)).toEqual([ALIEN_ID]);
  });

  test.each(["private", "public"])(
    "making a collaborative list %s removes its members",
    async (visibility) => {
      const { owner, listId } = await createSharedList();

      await applyMutations(owner, [{ type: "updateList", listId, visibility }]);

      expect((await readAdminDocument(`lists/${listId}`)).memberIds).toEqual([owner.uid]);
    },
  );

  test("simultaneous adds by two members both survive", async () => {
    const { owner, member, listId } = await createSharedList();

    await Promise.all([
      applyMutations(owner, [{ type: "addListItem", listId, titleId: ALIEN_ID }]),
      applyMutations(member, [{ type: "addListItem", listId, titleId: HEAT_ID }]),
    ]);

    expect((await readListTitleIds(listId)).sort()).toEqual([ALIEN_ID, HEAT_ID]);
  });

  test("simultaneous moves by two members both survive", async () => {
    const { owner, member, listId } = await createSharedList([ALIEN_ID, HEAT_ID, JAWS_ID]);

    await Promise.all([
      applyMutations(owner, [
        { type: "moveListItems", listId, moves: [{ titleId: ALIEN_ID, position: 2500 }] },
      ]),
      applyMutations(member, [
        { type: "moveListItems", listId, moves: [{ titleId: JAWS_ID, position: -500 }] },
      ]),
    ]);

    expect(await readListTitleIds(listId)).toEqual([JAWS_ID, HEAT_ID, ALIEN_ID]);
  });
});

test("a list's count and cover follow its items", async () => {
  const { owner, listId } = await createSharedList([ALIEN_ID, HEAT_ID, JAWS_ID]);

  await applyMutations(owner, [{ type: "removeListItem", listId, titleId: ALIEN_ID }]);

  expect(await readAdminDocument(`lists/${listId}`)).toMatchObject({
    itemCount: 2,
    coverTitles: [{ id: HEAT_ID }, { id: JAWS_ID }],
  });
});
