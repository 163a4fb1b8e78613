import { AppError } from "../errors.js";
import { buildList, buildListItem } from "../lists.js";
import { getListItemPath, getListOwnerId, getListPath } from "../paths.js";

function getListAsMember({ userId, documents }, listId) {
  const list = documents.get(getListPath(listId));
  if (!list) {
    throw new AppError("list-not-found", `List ${listId} does not exist`);
  }
  if (!list.memberIds.includes(userId)) {
    throw new AppError("not-list-member", `User ${userId} is not a member of list ${listId}`);
  }
  return list;
}

function getListAsOwner(state, listId) {
  const list = getListAsMember(state, listId);
  if (list.ownerId !== state.userId) {
    throw new AppError("not-list-owner", `User ${state.userId} does not own list ${listId}`);
  }
  return list;
}

function removeMember(list, listId, memberId) {
  if (memberId === list.ownerId) {
    throw new AppError("owner-cannot-leave", `User ${memberId} owns list ${listId}`);
  }
  const memberIds = list.memberIds.filter((id) => id !== memberId);
  return { [getListPath(listId)]: { ...list, memberIds } };
}

export function createList({ userId, documents }, { listId, name, visibility, createdAt }) {
  const path = getListPath(listId);
  if (getListOwnerId(listId) !== userId || documents.get(path)) {
    throw new AppError(
      "invalid-input",
      `listId must be unused and start with "${userId}_", received "${listId}"`,
    );
  }
  return { [path]: buildList({ ownerId: userId, name, kind: "custom", visibility, createdAt }) };
}

export function updateList(state, mutation) {
  const list = getListAsOwner(state, mutation.listId);
  const { listId, name = list.name, visibility = list.visibility } = mutation;
  if (list.kind !== "custom" && (name !== list.name || visibility === "collaborative")) {
    throw new AppError("system-list", `System list ${listId} cannot be renamed or collaborative`);
  }
  const memberIds = visibility === "collaborative" ? list.memberIds : [list.ownerId];
  return { [getListPath(listId)]: { ...list, name, visibility, memberIds } };
}

export function deleteList(state, { listId }) {
  if (getListAsOwner(state, listId).kind !== "custom") {
    throw new AppError("system-list", `System list ${listId} cannot be deleted`);
  }
  return { [getListPath(listId)]: null };
}

export function leaveList(state, { listId }) {
  return removeMember(getListAsMember(state, listId), listId, state.userId);
}

export function removeListMember(state, { listId, memberId }) {
  return removeMember(getListAsOwner(state, listId), listId, memberId);
}

export function addListItem(state, { listId, title, position, createdAt }) {
  const { ownerId, kind } = getListAsMember(state, listId);
  if (kind === "watched") {
    throw new AppError("system-list", `List ${listId} holds watch entries, not items`);
  }
  const path = getListItemPath(listId, title.id);
  if (state.documents.get(path)) {
    return {};
  }
  return {
    [path]: buildListItem({
      listId,
      ownerId,
      title,
      addedBy: state.userId,
      addedAt: createdAt,
      position,
    }),
  };
}

export function removeListItem(state, { listId, titleId }) {
  getListAsMember(state, listId);
  return { [getListItemPath(listId, titleId)]: null };
}

/** A move of an item that another member has removed changes nothing. */
export function moveListItems(state, { listId, moves }) {
  getListAsMember(state, listId);
  const writes = {};
  for (const { titleId, position } of moves) {
    const path = getListItemPath(listId, titleId);
    const item = state.documents.get(path);
    if (item) {
      writes[path] = { ...item, position };
    }
  }
  return writes;
}
