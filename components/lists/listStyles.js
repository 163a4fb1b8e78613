import { ACTION_STYLES, GENRE_STYLES } from "../../theme";

export const LIST_KIND_STYLES = {
  want: ACTION_STYLES.watchlist,
  watched: ACTION_STYLES.watched,
  favorites: ACTION_STYLES.favorite,
  custom: { icon: "albums", color: "accent" },
};

export const VISIBILITY_STYLES = {
  private: { icon: "lock-closed", color: "textSecondary" },
  public: { icon: "globe-outline", color: "success" },
  collaborative: { icon: "people", color: "accent" },
};

/** A custom list takes the color of its first title's genre. */
export function getListColor({ kind, coverTitles }) {
  const genreColor = GENRE_STYLES[coverTitles[0]?.genres[0]]?.color;
  return kind === "custom" && genreColor ? genreColor : LIST_KIND_STYLES[kind].color;
}
