const ROWS_BEFORE_FIRST_AD = 3;
const ROWS_BETWEEN_ADS = 10;

/** Returns a row `{ type, id, events }` for each run of events with the same actor and verb. */
export function groupEvents(events) {
  const runs = [];
  for (const event of events) {
    const run = runs.at(-1);
    if (run?.[0].actorId === event.actorId && run[0].verb === event.verb) {
      run.push(event);
    } else {
      runs.push([event]);
    }
  }
  return runs.map((run) => ({
    type: run.length > 1 ? "group" : "event",
    id: run[0].id,
    events: run,
  }));
}

/** Returns rows with ad rows among them. A short feed ends with its one ad. */
export function insertAdRows(rows) {
  const firstIndex = Math.min(ROWS_BEFORE_FIRST_AD, rows.length) - 1;
  return rows.flatMap((row, index) =>
    index % ROWS_BETWEEN_ADS === firstIndex ? [row, { type: "ad", id: `ad-${index}` }] : [row],
  );
}
