import { getListId, getListPath } from "@backrow/domain/paths";
import { getCalendarDate } from "@backrow/domain/watchEntries";
import { millisecondsInHour } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";
import { applyMutations } from "../applyMutations.js";
import { DEMO_LIBRARIES, DEMO_SHARED_LIST } from "../demoLibraries.js";

/** Spreads a history over about a year, densest in the latest weeks. */
function getViewingAgeHours(index) {
  return 1 + 44 * index + 4 * index ** 2;
}

/** Returns a library's mutations, each with the title's name and its age in hours. */
function buildMutations(userId, { want, favorites, watched, reviews, lists }, now) {
  const buildItems = (key, titleNames, firstAgeHours) =>
    titleNames.map((titleName, index) => ({
      type: "addListItem",
      listId: getListId(userId, key),
      titleName,
      ageHours: firstAgeHours + index / 60,
    }));

  return [
    ...buildItems("want", want, 5),
    ...buildItems("favorites", favorites, 20),
    ...watched.map((titleName, index) => {
      const ageHours = getViewingAgeHours(index);
      return {
        type: "addWatchEntry",
        titleName,
        watchedAt: getCalendarDate(now - ageHours * millisecondsInHour),
        ageHours: ageHours + 48,
      };
    }),
    ...reviews.map(([titleName, stars, text, hasSpoiler = false]) => ({
      type: "saveReview",
      titleName,
      stars,
      text,
      hasSpoiler,
      ageHours: getViewingAgeHours(watched.indexOf(titleName)),
    })),
    ...lists.flatMap(({ key, name, visibility, titles }) => [
      { type: "createList", listId: getListId(userId, key), name, visibility, ageHours: 100 },
      ...buildItems(key, titles, 40),
    ]),
  ];
}

async function applyInPast(context, userId, { titleName, ageHours, ...mutation }) {
  const { titles } = await context.catalog.getIndex();
  const titleId = titles.find(({ name }) => name === titleName)?.id;
  // A catalog from CATALOG_DIRECTORY need not hold every sample title.
  if (titleName && !titleId) {
    return;
  }
  const time = Math.round(context.getNow() - ageHours * millisecondsInHour);
  const [refusalCode] = await applyMutations({ ...context, getNow: () => time }, userId, [
    { ...mutation, titleId },
  ]);
  if (refusalCode) {
    throw new Error(`${mutation.type} for ${userId} was refused with ${refusalCode}`);
  }
}

async function seedSharedList(context, users) {
  const { key, name, owner, members, items } = DEMO_SHARED_LIST;
  const ownerId = users[owner].uid;
  const listId = getListId(ownerId, key);
  await applyInPast(context, ownerId, {
    type: "createList",
    listId,
    name,
    visibility: "collaborative",
    ageHours: 80,
  });
  await context.firestore
    .doc(getListPath(listId))
    .update({ memberIds: FieldValue.arrayUnion(...members.map((member) => users[member].uid)) });
  for (const [index, [username, titleName]] of items.entries()) {
    await applyInPast(context, users[username].uid, {
      type: "addListItem",
      listId,
      titleName,
      ageHours: 2 + 9 * index,
    });
  }
}

export async function seedLibrary(context, { users }) {
  for (const [userIndex, [username, library]] of Object.entries(DEMO_LIBRARIES).entries()) {
    const userId = users[username].uid;
    for (const mutation of buildMutations(userId, library, context.getNow())) {
      await applyInPast(context, userId, {
        ...mutation,
        ageHours: mutation.ageHours + 2.5 * userIndex,
      });
    }
    if (library.genreWeights) {
      await context.firestore
        .doc(`tasteProfiles/${userId}`)
        .update({ genreWeights: library.genreWeights });
    }
  }
  await seedSharedList(context, users);
}
