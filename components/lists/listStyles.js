import { ACTION_STYLES } from "../../theme";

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
