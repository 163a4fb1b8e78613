import { memoize } from "es-toolkit";
import { runLookups } from "../lookupCache.js";
import { getImportConsumer, getUserConsumer } from "../omdbBudget.js";
import { isFinalResult, planLookups } from "./lookupPlan.js";
import { UNMATCHED_RESULT, createTitleMatcher } from "./titleMatcher.js";

const DEFAULT_TIMEOUT_MS = 15_000;
const WAITING_RESULT = { ...UNMATCHED_RESULT, status: "waiting" };

const getMatcher = memoize((index) => createTitleMatcher(index.titles), { cache: new WeakMap() });

/** Runs the next lookup of each task and updates its result. Returns the tasks that remain open. */
async function runLookupRound(context, tasks, options) {
  const lookups = tasks.map((task) => task.lookups.shift());
  const responses = await runLookups(context, lookups, options);
  const { matchTitle } = getMatcher(await context.catalog.getIndex());

  const openTasks = [];
  tasks.forEach((task, index) => {
    task.result = matchTitle(task.query);
    if (isFinalResult(task.query, task.result)) return;
    task.hasUnansweredLookup ||= !responses.has(lookups[index].key);
    if (task.hasUnansweredLookup) task.result = WAITING_RESULT;
    if (task.lookups.length > 0) openTasks.push(task);
  });
  return openTasks;
}

/**
 * Matches queries in the catalog and then at the providers, within userId's OMDb budget. Returns
 * one matcher result per query. Its status is "waiting" when an outage, the budget or timeoutMs
 * left a lookup unanswered; a later call continues from the cached answers.
 */
export async function resolveTitles(
  context,
  queries,
  { userId, isImport = false, timeoutMs = DEFAULT_TIMEOUT_MS },
) {
  const consumer = isImport ? getImportConsumer(userId) : getUserConsumer(userId);
  const options = { consumer, deadline: context.getNow() + timeoutMs };
  const { matchTitle } = getMatcher(await context.catalog.getIndex());
  const tasks = queries.map((query) => {
    const result = matchTitle(query);
    const lookups = isFinalResult(query, result) ? [] : planLookups(query);
    return { query, result, lookups, hasUnansweredLookup: false };
  });

  let openTasks = tasks.filter((task) => task.lookups.length > 0);
  while (openTasks.length > 0) {
    openTasks = await runLookupRound(context, openTasks, options);
  }
  return tasks.map((task) => task.result);
}
