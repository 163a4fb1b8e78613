const TOP_GENRE_COUNT = 6;

/** Returns the number of dated viewings by YYYY-MM, for the months of the range that have any. */
export async function readMonthlyCounts(database, { firstMonth, lastMonth }) {
  const rows = await database.readRows(
    `SELECT substr(watched_at, 1, 7) AS month, count(*) AS viewingCount FROM watch_entries
     WHERE is_date_exact = 1 AND watched_at BETWEEN ? AND ? GROUP BY month`,
    [`${firstMonth}-01`, `${lastMonth}-31`],
  );
  return Object.fromEntries(rows.map(({ month, viewingCount }) => [month, viewingCount]));
}

/** A rewatch adds to viewingCount and movieMinutes, and not to movieCount or showCount. */
export async function readTotals(database) {
  const [totals] = await database.readRows(
    `SELECT count(*) AS viewingCount,
       count(DISTINCT title_id) FILTER (WHERE title_type = 'movie') AS movieCount,
       count(DISTINCT title_id) FILTER (WHERE title_type = 'show') AS showCount,
       total(runtime_minutes) FILTER (WHERE title_type = 'movie') AS movieMinutes,
       count(*) FILTER (WHERE NOT is_date_exact) AS undatedCount,
       substr(min(watched_at) FILTER (WHERE is_date_exact), 1, 7) AS firstMonth,
       (SELECT count(*) FROM reviews) AS reviewCount
     FROM diary_entries`,
  );
  return totals;
}

/** Returns the most watched genres as `{ genre, titleCount }`. A rewatched title counts once. */
function readTopGenres(database) {
  return database.readRows(
    `SELECT genre.value AS genre, sum(title_count) AS titleCount
     FROM (SELECT genres, count(DISTINCT title_id) AS title_count FROM watch_entries GROUP BY genres),
       json_each(genres) AS genre
     GROUP BY genre.value ORDER BY titleCount DESC, genre.value LIMIT ?`,
    [TOP_GENRE_COUNT],
  );
}

/** Returns `{ stars, reviewCount }` for each rating that the user has given, lowest first. */
function readRatingCounts(database) {
  return database.readRows(
    "SELECT stars, count(*) AS reviewCount FROM reviews GROUP BY stars ORDER BY stars",
  );
}

export async function readStatistics(database) {
  const [totals, topGenres, ratingCounts] = await Promise.all([
    readTotals(database),
    readTopGenres(database),
    readRatingCounts(database),
  ]);
  return { totals, topGenres, ratingCounts };
}
