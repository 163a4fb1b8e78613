import { findSharedGenre, rankTitlesForGroup } from "@backrow/domain/groupRanking";
import { getOpinionGenreWeights } from "@backrow/domain/tasteMatch";
import { getTitleSummary } from "@backrow/domain/titles";
import { compact, mapValues, range, uniq } from "es-toolkit";
import { MAX_IN_FILTER_SIZE, readDocument } from "../common/documents.js";
import { scoreNeighbors } from "../deck/neighbors/score.js";
import { readNeighbors } from "../deck/neighbors/store.js";
import {
  canViewSystemList,
  readRecentOpinions,
  readSavedItems,
  readWatchedTitleIds,
} from "./visibleLibrary.js";

const SAVED_OPINION_VALUE = 0.5;

/**
 * Each page checks 30 ranked titles against the Watched lists. Later pages take every nth title,
 * so ten pages reach rank 40,000 for a group that has seen everything popular.
 */
const PAGE_STRIDES = [1, 1, 1, 1, 2, 4, 16, 64, 256, 1024];

/** Returns what the host may know of one member's taste. */
async function readMember(firestore, scope, neighbors) {
  const isHost = scope.userId === scope.viewerId;
  const [opinions, savedItems, isWatchedVisible, tasteProfile] = await Promise.all([
    readRecentOpinions(firestore, scope),
    readSavedItems(firestore, scope),
    canViewSystemList(firestore, scope, "watched"),
    isHost ? readDocument(firestore, `tasteProfiles/${scope.userId}`) : null,
  ]);
  const savedOpinions = savedItems.map(({ title }) => ({ title, value: SAVED_OPINION_VALUE }));
  const allOpinions = [...opinions, ...savedOpinions];
  const seeds = allOpinions
    .filter(({ value }) => value > 0)
    .map(({ title, value }) => ({ titleId: title.id, weight: value }));
  return {
    userId: scope.userId,
    isWatchedVisible,
    savedItems,
    savedTitleIds: new Set(savedItems.map(({ titleId }) => titleId)),
    ratedTitleIds: opinions.map(({ title }) => title.id),
    neighborScores: scoreNeighbors(neighbors, seeds),
    genreWeights: mapValues(
      getOpinionGenreWeights(allOpinions),
      (weight, genre) => weight + (tasteProfile?.genreWeights[genre] ?? 0),
    ),
  };
}

function getCandidatePages(rankedTitles) {
  const pages = [];
  let start = 0;
  for (const stride of PAGE_STRIDES) {
    const end = start + stride * MAX_IN_FILTER_SIZE;
    pages.push(compact(range(start, end, stride).map((index) => rankedTitles[index])));
    start = end;
  }
  return pages.filter((page) => page.length > 0);
}

/** Returns the first `count` candidates that are in no member's visible Watched list. */
async function findUnwatchedTitles(firestore, { rankedTitles, members, count }) {
  const userIds = members.filter((member) => member.isWatchedVisible).map(({ userId }) => userId);
  const unwatchedTitles = [];
  for (const page of getCandidatePages(rankedTitles)) {
    const titleIds = page.map((title) => title.id);
    const results = await Promise.all(
      userIds.map((userId) => readWatchedTitleIds(firestore, userId, titleIds)),
    );
    const watchedTitleIds = new Set(results.flat());
    unwatchedTitles.push(...page.filter((title) => !watchedTitleIds.has(title.id)));
    if (unwatchedTitles.length >= count) {
      break;
    }
  }
  return unwatchedTitles.slice(0, count);
}

function countLists(title, members) {
  const items = members.flatMap((member) => member.savedItems);
  return uniq(items.filter((item) => item.titleId === title.id).map((item) => item.listId)).length;
}

/** Returns up to input.count `{ title, reason }`, using only data that the host may read. */
export async function suggestTitles(context, { userId, user, input }) {
  const { firestore, catalog } = context;
  const [index, neighbors, subscribedTitleIds] = await Promise.all([
    catalog.getIndex(),
    readNeighbors(context),
    catalog.getTitleIdsOnServices(user.country, user.services),
  ]);
  const members = await Promise.all(
    uniq([userId, ...input.inviteeIds]).map((memberId) =>
      readMember(firestore, { viewerId: userId, userId: memberId }, neighbors),
    ),
  );

  const excludedTitleIds = new Set([
    ...input.excludedTitleIds,
    ...members.flatMap((member) => member.ratedTitleIds),
  ]);
  const rankedTitles = rankTitlesForGroup(
    index.titles.filter((title) => !excludedTitleIds.has(title.id)),
    { members, subscribedTitleIds },
  );
  const titles = await findUnwatchedTitles(firestore, {
    rankedTitles,
    members,
    count: input.count,
  });

  return {
    suggestions: titles.map((title) => ({
      title: getTitleSummary(title),
      reason: {
        listCount: countLists(title, members),
        sharedGenre: findSharedGenre(title, members),
        isSubscribed: subscribedTitleIds.has(title.id),
      },
    })),
  };
}
