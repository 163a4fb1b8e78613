import { parseFile, parseFirstRow } from "../../support/importFiles";

const LETTERBOXD_HEADER = "Date,Name,Year,Letterboxd URI";
const LETTERBOXD_ROW = "2024-03-05,Heat,1995,https://boxd.it/a";
const ACTIVITY_HEADER = "Profile Name,Start Time,Duration,Title,Supplemental Video Type";
const IMDB_WATCHLIST_HEADER = "Position,Const,Created,Title,Year,Your Rating,Date Rated";
const SIMKL_HEADER = "SIMKL_ID,Title,Type,Year,Watchlist,WatchedDate,Rating,IMDB";
const TMDB_HEADER = "TMDb ID,IMDb ID,Type,Name,Release Date,Rating,Your Rating,Date Rated";
const TVTIME_HEADER = "series_name,created_at,type,release_date,movie_name";

test.each([
  [
    "letterboxd-diary",
    [`${LETTERBOXD_HEADER},Rating,Watched Date`, `${LETTERBOXD_ROW},4.5,2024-03-01`],
    { name: "Heat", year: 1995, date: "2024-03-01", isDateExact: true, stars: 4.5 },
  ],
  [
    "letterboxd-ratings",
    [`${LETTERBOXD_HEADER},Rating`, `${LETTERBOXD_ROW},3`],
    { date: "2024-03-05", isDateExact: false, stars: 3 },
  ],
  [
    "letterboxd-reviews",
    [`${LETTERBOXD_HEADER},Review`, `${LETTERBOXD_ROW},"<b>Cops</b> &amp; robbers <3\n\n<sigh>"`],
    { text: "Cops & robbers <3\n\n<sigh>" },
  ],
  [
    "imdb-ratings",
    [
      "Const,Your Rating,Date Rated,Title,Original Title,Title Type,Year",
      "tt0073195,9,2024-02-02,Lo squalo,Jaws,Film,1975",
    ],
    { imdbId: "tt0073195", originalName: "Jaws", type: "movie", isDateExact: false, stars: 4.5 },
  ],
  [
    "imdb-watchlist",
    [IMDB_WATCHLIST_HEADER, "1,tt0113277,2022-06-09,Heat,1995,7,2024-02-15"],
    { destination: "history", date: "2024-02-15", stars: 3.5 },
  ],
  ["netflix-history", ["Title,Date", "Heat,11/29/25"], { date: "2025-11-29", isDateExact: true }],
  [
    "netflix-activity",
    [ACTIVITY_HEADER, "Ana,2022-09-27 19:00:02,00:02:00,Heat,"],
    { date: "2022-09-27", skipReason: null },
  ],
  [
    "trakt-history",
    ["watched_at,type,title,trakt_id,imdb_id", "2024-01-02T20:00:00Z,episode,Dark,1,tt5753856"],
    { imdbId: "tt5753856", type: "show", isEpisode: true, isDateExact: true },
  ],
  [
    "trakt-ratings",
    ["rated_at,type,title,trakt_rating,trakt_id,rating", "2018-08-24T13:48:52Z,movie,Heat,8.3,1,6"],
    { isDateExact: false, stars: 3 },
  ],
  [
    "simkl",
    [SIMKL_HEADER, "1,Dark,tv show,2017,watching,23-11-2024 19:44:59,8,tt5753856"],
    { type: "show", date: "2024-11-23", stars: 4 },
  ],
  [
    "tvtime-records",
    [TVTIME_HEADER, ",2021-11-24 00:11:41,watch,0000-12-31 21:00:00,Heat"],
    { name: "Heat", type: "movie", year: null, date: "2021-11-24", warnings: [] },
  ],
  [
    "tvtime-records-v2",
    ["series_name,created_at,key", "Hawkeye (2021),2022-07-26 09:05:11,rewatch-episode-1"],
    { name: "Hawkeye", year: 2021, type: "show", skipReason: null },
  ],
  [
    "tmdb",
    [TMDB_HEADER, "949,tt0113277,movie,Heat,1995-12-15T00:00:00Z,7.9,10.0,2020-07-07T20:18:17Z"],
    { year: 1995, date: "2020-07-07", stars: 5 },
  ],
  [
    "movielens",
    ["movie_id,imdb_id,rating,average_rating,title", "6,113277,4.0,3.9,Heat (1995)"],
    { name: "Heat", year: 1995, imdbId: "tt0113277", date: null, stars: 4 },
  ],
  [
    "criticker",
    ["Score, Film Name, Year, Date Rated, Mini Review", '94,Heat,1995,"Sep 21 2022, 17:10",Tense'],
    { date: "2022-09-21", stars: 4.5, text: "Tense" },
  ],
  [
    "spreadsheet",
    ["Film,Watched,Rating,My rating (1-10)", "Heat,2024-03-01,8.3,4"],
    { date: "2024-03-01", stars: 2 },
  ],
])("reads the %s format", async (sourceFormat, lines, expectedRow) => {
  expect(await parseFile(lines)).toMatchObject({ sourceFormat, rows: [expectedRow] });
});

test.each([
  ["an unrated IMDb watchlist row", [IMDB_WATCHLIST_HEADER, "1,tt0113277,2022-06-09,Heat,1995,,"]],
  ["an unrated TMDB row", [TMDB_HEADER, "949,tt0113277,movie,Heat,,7.9,,"]],
  ["a planned Simkl row", [SIMKL_HEADER, "1,Heat,movie,1995,plan to watch,,,"]],
  ["a TV Time towatch row", [TVTIME_HEADER, ",2021-11-24 00:11:41,towatch,,Heat"]],
  ["a row with the status To watch", ["Title,Status", "Heat,To watch"]],
  ["a row with the status Not started", ["Title,Status", "Heat,Not started"]],
  ["a row with a cross in a Seen column", ["Title,Seen", "Heat,❌", "Alien,✅"]],
  ["a row with a dash in a Seen column", ["Title,Seen", "Heat,-", "Alien,x"]],
  ["a row with No among viewing dates", ["Title,Watched", "Heat,No", "Alien,2024-01-31"]],
  ["a row without a mark in a Seen column", ["Title,Seen", "Heat,", "Alien,x"]],
])("sends %s to the watchlist", async (_, lines) => {
  expect(await parseFirstRow(lines)).toMatchObject({ destination: "watchlist", skipReason: null });
});

test.each([
  ["trailer", [ACTIVITY_HEADER, "Ana,2022-09-27 19:00:02,00:02:30,Heat,TRAILER"]],
  ["short-play", [ACTIVITY_HEADER, "Ana,2022-09-27 19:00:02,00:01:59,Heat,"]],
  ["not-viewing", [TVTIME_HEADER, ",2021-11-24 00:11:41,follow,,Heat"]],
  ["extra-cells", ["Title,Year", "I, Tonya,2017"]],
  ["repeated-header", ["Title,Year", "Title,Year"]],
  ["totals", ["Title,Rating", "Total,34.5"]],
  ["unclosed-quote", ["Title,Year", '"Heat,1995', 'Alien",1979']],
])("skips a row with the reason %s", async (skipReason, lines) => {
  expect(await parseFirstRow(lines)).toMatchObject({ skipReason });
});
