import { countBy, uniq } from "es-toolkit";
import {
  getColonPrefixes,
  getNameBeforeSeason,
  guessShowName,
} from "../catalog/matching/episodeNames.js";

/** Fewer unknown names with one prefix are as likely to be a series of movies. */
const MIN_EPISODE_COUNT = 4;

/** Adds `groupName` to each row: the show's name for an episode, and otherwise the row's own. */
export function addGroupNames(rows) {
  const unmatchedRows = rows.filter((row) => row.status === "unmatched");
  const nameCounts = countBy(uniq(unmatchedRows.map((row) => row.name)), guessShowName);

  function resemblesEpisode(name) {
    return (
      getNameBeforeSeason(name) !== null ||
      getColonPrefixes(name).length > 1 ||
      nameCounts[guessShowName(name)] >= MIN_EPISODE_COUNT
    );
  }

  function getGroupName({ name, year, type, title, isEpisode }) {
    if (title) {
      return isEpisode ? title.name : name;
    }
    const hasOnlyName = type === null && year === null;
    const isUnknownEpisode = type === "episode" || (hasOnlyName && resemblesEpisode(name));
    return isUnknownEpisode ? guessShowName(name) : name;
  }

  return rows.map((row) => ({ ...row, groupName: getGroupName(row) }));
}
