import { rankGameEntries } from "@backrow/domain/polls";
import { countBy } from "es-toolkit";
import { i18n } from "../translations";
import { formatRuntime } from "./format";
import { findResponse } from "./pollResponses";

const MAX_NAME_COUNT = 3;

function translate(key, values) {
  return i18n.t(key, { ns: "polls", ...values });
}

/** Returns the first word of the display name, or "You" for the viewer. */
export function getShortName(user, viewerId) {
  return user.id === viewerId ? translate("you") : user.displayName.split(/\s+/)[0];
}

/** Returns "Theo, Priya and Jonas", or "Theo, Priya and 4 more". */
export function formatNames(users, viewerId) {
  const names = users.map((user) => getShortName(user, viewerId));
  if (names.length > MAX_NAME_COUNT) {
    const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
    const count = names.length - shownNames.length;
    return translate("names.overflow", { names: shownNames.join(", "), count });
  }
  return names.length > 1
    ? translate("names.all", { names: names.slice(0, -1).join(", "), last: names.at(-1) })
    : names[0];
}

/** The question is null once the host has deleted their account. */
export function formatQuestion(poll) {
  return poll.question ?? translate("title");
}

export function formatHost(poll, viewerId) {
  if (poll.hostId === viewerId) {
    return translate("list.hostedByYou");
  }
  const host = poll.participants.find((user) => user.id === poll.hostId);
  return host
    ? translate("list.hostedBy", { name: getShortName(host) })
    : translate("list.hostGone");
}

function formatAppeal(title, { listCount, sharedGenre }) {
  if (listCount > 0) return translate("reason.lists", { count: listCount });
  if (sharedGenre) return translate("reason.genre", { genre: sharedGenre });
  return title.rating && translate("reason.rating", { rating: title.rating.toFixed(1) });
}

/** Returns "On 3 of your lists · 1h 44m · You have it", without the parts that do not apply. */
export function formatSuggestionReason(title, reason) {
  const parts = [
    formatAppeal(title, reason),
    title.type === "show" && translate("common:show"),
    formatRuntime(title.runtimeMinutes),
    reason.isSubscribed && translate("common:subscribed"),
  ];
  return parts.filter(Boolean).join(" · ");
}

/** Returns `[{ unit, count }]` for days, hours, minutes and seconds, all zero after closesAt. */
export function splitTimeLeft(closesAt, now) {
  const seconds = Math.max(0, Math.ceil((closesAt - now) / 1000));
  return [
    { unit: "days", count: Math.floor(seconds / 86_400) },
    { unit: "hours", count: Math.floor(seconds / 3600) % 24 },
    { unit: "minutes", count: Math.floor(seconds / 60) % 60 },
    { unit: "seconds", count: seconds % 60 },
  ];
}

/** Returns "42m left", in the largest unit that is not zero. */
export function formatTimeLeft(closesAt, now) {
  const part = splitTimeLeft(closesAt, now).find(({ count }) => count > 0);
  return translate(`timeLeft.${part?.unit ?? "none"}`, { count: part?.count });
}

function formatVoteResult(poll, votes) {
  const voteCounts = countBy(votes, (vote) => vote.titleId);
  const voteCount = voteCounts[poll.winnerTitleId];
  if (!voteCount) return null;
  const isTie = Object.values(voteCounts).filter((count) => count === voteCount).length > 1;
  return translate(isTie ? "winner.tie" : "winner.votes", { voteCount, count: votes.length });
}

function formatGameResult(poll, entries, viewerId) {
  const winner = poll.participants.find((user) => user.id === poll.winnerUserId);
  const entry = findResponse(entries, poll.winnerUserId);
  if (!winner || !entry || entry.score === null) return null;
  const key = winner.id === viewerId ? "winner.ownPick" : "winner.pick";
  return translate(key, { name: getShortName(winner), score: entry.score });
}

/** Returns how the winner won, or null when the accounts that decided it have been deleted. */
export function formatWinningResult(poll, responses, viewerId) {
  return poll.mode === "vote"
    ? formatVoteResult(poll, responses)
    : formatGameResult(poll, responses, viewerId);
}

/** Returns how the viewer's score compares with the best one, or null while they have none. */
export function formatStanding(poll, entries, viewerId) {
  const rankedEntries = rankGameEntries(entries);
  const entry = findResponse(rankedEntries, viewerId);
  if (!entry) return null;
  if (entry === rankedEntries[0]) {
    return translate(poll.state === "closed" ? "standing.won" : "standing.leading");
  }
  return translate("standing.behind", { count: rankedEntries[0].score - entry.score });
}
