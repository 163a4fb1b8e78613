/**
 * The supported files, as data. The first format whose signature is in the header applies.
 * Header names are lowercase, without spaces, accents or punctuation.
 *
 * - columns: for each field, the headers that can hold it. A row's first non-empty cell is used.
 *   `date` is a viewing date; `inexactDate` is the date on which a row was rated or logged.
 * - rules: each rule whose pattern matches the row's cell assigns its `fields` to the row.
 * - type, destination: the values for a row that no rule changes.
 * - ratingScale: the highest rating. Without it, the scale is inferred from the file.
 * - isTimeUtc: a time without a zone is UTC. Otherwise it is the user's local time.
 * - hasAmbiguousDestination: history and watchlist files share this header, so the user can switch
 *   between them, unless the file's name matches historyFileName.
 * - reportsIgnoredColumns: the user may have named the columns, so the preview lists unread ones.
 * - refusalCode: the file is recognized, but holds nothing to import.
 */

const WATCHLIST = { destination: "watchlist" };
const MOVIE = { type: "movie" };
const SHOW = { type: "show" };
/** An episode whose row has the name, year and id of its show. */
const EPISODE = { type: "show", isEpisode: true };
/** An episode named "Show: Episode", whose row has the episode's own year and id. */
const NAMED_EPISODE = { type: "episode", isEpisode: true, year: null, imdbId: null };
const NOT_VIEWING = { skipReason: "not-viewing" };

const ANY_VALUE = /./;
const NO_VALUE = /^$/;

/** IMDb translates its title types. */
function createTypeRules(header) {
  return [
    { header, pattern: /movie|film|pel[ií]cula/i, fields: MOVIE },
    { header, pattern: /s[eé]rie|show|^tv$/i, fields: SHOW },
    { header, pattern: /[eé]pis[oó]d|folge|aflevering|एपिसोड/i, fields: NAMED_EPISODE },
  ];
}

function createWatchlistRules(header, patterns) {
  return patterns.map((pattern) => ({ header, pattern, fields: WATCHLIST }));
}

const LETTERBOXD = {
  columns: {
    name: ["name"],
    year: ["year"],
    date: ["watcheddate"],
    inexactDate: ["date"],
    rating: ["rating"],
    review: ["review"],
  },
  ratingScale: 5,
  type: "movie",
  hasHtmlReviews: true,
};

const IMDB = {
  columns: {
    name: ["title"],
    originalName: ["originaltitle"],
    year: ["year"],
    imdbId: ["const"],
    inexactDate: ["daterated", "created"],
    rating: ["yourrating"],
  },
  ratingScale: 10,
  rules: createTypeRules("titletype"),
};

const TRAKT = {
  columns: {
    name: ["title"],
    year: ["year"],
    imdbId: ["imdbid"],
    date: ["watchedat"],
    inexactDate: ["ratedat", "listedat"],
    rating: ["rating"],
  },
  ratingScale: 10,
  isTimeUtc: true,
  rules: [
    { header: "type", pattern: /^movie$/i, fields: MOVIE },
    { header: "type", pattern: /^show$/i, fields: SHOW },
    { header: "type", pattern: /^(season|episode)$/i, fields: EPISODE },
    { header: "listedat", pattern: ANY_VALUE, fields: WATCHLIST },
  ],
};

const UNWATCHED_FLAG = /^(no?|nope|not yet|false|0|nein|non|[✗✘❌☐⬜])\p{Variation_Selector}?$/iu;
const UNWATCHED_STATUS =
  /to.?(watch|see|do)|want|plan|(watch|wish).?list|backlog|queue|(un|not )(watched|seen|started)/i;
const NO_MARK = /^[-–—]?$/;

// prettier-ignore
const SPREADSHEET = {
  id: "spreadsheet",
  signature: [],
  columns: {
    name: [
      "title", "movietitle", "filmtitle", "showtitle", "moviename", "filmname", "showname",
      "seriesname", "movie", "film", "name", "show", "tvshow", "series", "movieshow", "titles",
      "movies", "films", "shows", "titel", "titre", "titulo", "titolo",
    ],
    originalName: ["originaltitle"],
    year: [
      "year", "releaseyear", "yearreleased", "released", "releasedate", "jahr", "annee", "ano",
      "anno",
    ],
    imdbId: ["imdbid", "imdblink", "imdburl", "const", "tconst"],
    date: [
      "watcheddate", "datewatched", "watchdate", "watchedon", "watchedat", "lastwatched",
      "dateseen", "seenon", "dateviewed", "viewedon", "viewingdate", "datefinished",
      "datecompleted", "date", "when", "datum", "fecha", "data",
    ],
    inexactDate: ["daterated", "ratedat", "dateadded"],
    rating: [
      "myrating", "yourrating", "myscore", "rating", "rating10", "rating5", "ratingoutof10",
      "ratingoutof5", "stars", "score", "bewertung", "voto", "nota",
    ],
    review: ["review", "myreview", "reviewtext"],
  },
  hasAmbiguousDestination: true,
  reportsIgnoredColumns: true,
  rules: [
    ...createTypeRules("type"),
    ...createWatchlistRules("status", [UNWATCHED_STATUS]),
    ...createWatchlistRules("watchedon", [UNWATCHED_STATUS, UNWATCHED_FLAG]),
    ...createWatchlistRules("watched", [UNWATCHED_STATUS, UNWATCHED_FLAG, NO_MARK]),
    ...createWatchlistRules("seen", [UNWATCHED_STATUS, UNWATCHED_FLAG, NO_MARK]),
  ],
};

const FORMATS = [
  {
    id: "backrow",
    signature: ["title", "imdbid", "loggeddate", "status"],
    columns: {
      name: ["title"],
      year: ["year"],
      imdbId: ["imdbid"],
      date: ["watcheddate"],
      inexactDate: ["loggeddate"],
      rating: ["rating"],
      review: ["review"],
    },
    ratingScale: 5,
    hasEscapedFormulas: true,
    rules: [
      ...createTypeRules("type"),
      { header: "status", pattern: /^watchlist$/i, fields: WATCHLIST },
      { header: "status", pattern: /^reviewed$/i, fields: { destination: "reviews" } },
      { header: "spoiler", pattern: /^true$/i, fields: { hasSpoiler: true } },
    ],
  },
  { ...LETTERBOXD, id: "letterboxd-reviews", signature: ["letterboxduri", "review"] },
  { ...LETTERBOXD, id: "letterboxd-diary", signature: ["letterboxduri", "watcheddate"] },
  { ...LETTERBOXD, id: "letterboxd-ratings", signature: ["letterboxduri", "rating"] },
  {
    ...LETTERBOXD,
    id: "letterboxd-watched",
    watchlistId: "letterboxd-watchlist",
    signature: ["letterboxduri"],
    hasAmbiguousDestination: true,
  },
  {
    ...IMDB,
    id: "imdb-watchlist",
    signature: ["const", "position"],
    rules: [
      ...IMDB.rules,
      { header: "yourrating", pattern: ANY_VALUE, fields: { destination: "history" } },
    ],
    destination: "watchlist",
  },
  { ...IMDB, id: "imdb-ratings", signature: ["const", "yourrating"] },
  {
    id: "netflix-activity",
    signature: ["profilename", "starttime"],
    columns: { name: ["title"], date: ["starttime"], profile: ["profilename"] },
    isTimeUtc: true,
    rules: [
      { header: "duration", pattern: /^0?0:0[01]:/, fields: { skipReason: "short-play" } },
      { header: "supplementalvideotype", pattern: ANY_VALUE, fields: { skipReason: "trailer" } },
    ],
  },
  { ...TRAKT, id: "trakt-history", signature: ["traktid", "watchedat"] },
  { ...TRAKT, id: "trakt-ratings", signature: ["traktid", "ratedat"] },
  { ...TRAKT, id: "trakt-watchlist", signature: ["traktid", "listedat"] },
  {
    id: "simkl",
    signature: ["simklid"],
    columns: {
      name: ["title"],
      year: ["year"],
      imdbId: ["imdb"],
      date: ["watcheddate"],
      rating: ["rating"],
    },
    ratingScale: 10,
    rules: [
      ...createTypeRules("type"),
      { header: "watchlist", pattern: /^plan/i, fields: WATCHLIST },
    ],
  },
  {
    id: "tvtime-records",
    signature: ["type", "createdat"],
    columns: { name: ["moviename", "seriesname"], year: ["releasedate"], date: ["createdat"] },
    isTimeUtc: true,
    rules: [
      { header: "seriesname", pattern: ANY_VALUE, fields: { ...EPISODE, year: null } },
      { header: "moviename", pattern: ANY_VALUE, fields: MOVIE },
      { header: "type", pattern: /^towatch$/i, fields: WATCHLIST },
      { header: "type", pattern: /^(?!(re|to)?watch$)/i, fields: NOT_VIEWING },
    ],
  },
  {
    id: "tvtime-records-v2",
    signature: ["seriesname", "key", "createdat"],
    columns: { name: ["seriesname"], date: ["createdat"] },
    isTimeUtc: true,
    rules: [
      { header: "seriesname", pattern: ANY_VALUE, fields: EPISODE },
      { header: "key", pattern: /^(?!(re)?watch-)/i, fields: NOT_VIEWING },
    ],
  },
  {
    id: "tvtime-followed",
    signature: ["tvshowid", "notificationtype"],
    columns: { name: ["tvshowname"] },
    refusalCode: "import-tvtime-followed",
  },
  {
    id: "tmdb",
    signature: ["tmdbid", "yourrating"],
    columns: {
      name: ["name"],
      year: ["releasedate"],
      imdbId: ["imdbid"],
      inexactDate: ["daterated"],
      rating: ["yourrating"],
    },
    ratingScale: 10,
    isTimeUtc: true,
    rules: [
      ...createTypeRules("type"),
      { header: "yourrating", pattern: NO_VALUE, fields: WATCHLIST },
    ],
  },
  {
    id: "movielens",
    signature: ["movieid", "imdbid", "averagerating"],
    columns: { name: ["title"], imdbId: ["imdbid"], rating: ["rating"] },
    ratingScale: 5,
    hasAmbiguousDestination: true,
  },
  {
    id: "criticker",
    signature: ["score", "filmname", "daterated"],
    columns: {
      name: ["filmname"],
      year: ["year"],
      imdbId: ["imdbid"],
      inexactDate: ["daterated"],
      rating: ["score"],
      review: ["minireview"],
    },
    ratingScale: 100,
  },
  {
    id: "netflix-history",
    signature: ["title", "date"],
    // Any other known column makes the file a user's own spreadsheet.
    excludedHeaders: getKnownHeaders(SPREADSHEET).filter(
      (header) => header !== "title" && header !== "date",
    ),
    columns: { name: ["title"], date: ["date"] },
    hasAmbiguousDestination: true,
    historyFileName: /viewinghistory/i,
    reportsIgnoredColumns: true,
  },
  SPREADSHEET,
  {
    id: "tvtime-seen-episodes",
    signature: ["episodeid", "createdat"],
    columns: { name: ["episodeid"] },
    refusalCode: "import-tvtime-untitled",
  },
];

/** The files that are read from each service's ZIP. Among equal dates, the last file's rating wins. */
export const ARCHIVES = [
  {
    id: "letterboxd-zip",
    fileNames: ["diary.csv", "reviews.csv", "watched.csv", "ratings.csv", "watchlist.csv"],
  },
  { id: "tvtime-zip", fileNames: ["tracking-prod-records.csv", "tracking-prod-records-v2.csv"] },
  { id: "netflix-zip", fileNames: ["viewingactivity.csv"] },
];

export function getKnownHeaders({ signature, columns, rules = [] }) {
  return [...signature, ...Object.values(columns).flat(), ...rules.map((rule) => rule.header)];
}

/** Returns the format of a file with these normalized headers, or undefined. */
export function findFormat(headers) {
  const hasHeader = (header) => headers.includes(header);
  return FORMATS.find(
    ({ signature, columns, excludedHeaders = [] }) =>
      signature.every(hasHeader) &&
      columns.name.some(hasHeader) &&
      !excludedHeaders.some(hasHeader),
  );
}
