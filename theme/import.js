/** The icon and tint of each source on the Import screen, in display order. */
export const IMPORT_SOURCE_STYLES = {
  letterboxd: { icon: "ellipsis-horizontal", color: "success" },
  imdb: { icon: "star", color: "warning" },
  netflix: { icon: "play", color: "danger" },
  trakt: { icon: "checkmark-done", color: "pro" },
  simkl: { icon: "albums", color: "accent" },
  tvtime: { icon: "tv", color: "warning" },
  tmdb: { icon: "film", color: "accent" },
  criticker: { icon: "stats-chart", color: "danger" },
  spreadsheet: { icon: "grid", color: "success" },
};

export const IMPORT_SECTION_STYLES = {
  uncertain: { icon: "help-circle", color: "warning" },
  unmatched: { icon: "close-circle", color: "danger" },
  warnings: { icon: "warning", color: "warning" },
  waiting: { icon: "time", color: "accent" },
  matched: { icon: "checkmark-circle", color: "success" },
  skipped: { icon: "remove-circle", color: "textSecondary" },
};
