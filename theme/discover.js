import { ACTION_STYLES } from "./categories";
import { THEMES } from "./colors";

/** Each card of the stack shows this many points below the one above it, and is this much smaller. */
export const STACK_OFFSET = 14;
export const STACK_SCALE_STEP = 0.055;
export const MAX_STACK_DEPTH = 2;

export const MAX_TILT_DEGREES = 14;
export const CARD_EXIT_DURATION_MS = 240;
export const CARD_SPRING = { mass: 1, stiffness: 280, damping: 26 };

export const CARD_SHADOW = "0 6px 16px rgba(5, 7, 15, 0.3)";
export const CARD_DEPTH_COLOR = "#5B76B0";

// A reason is drawn over the poster, so it has the navy theme's colors in both themes.
const { colors } = THEMES.navy;

export const REASON_STYLES = {
  friends: { icon: "people", color: colors.success },
  favorite: { icon: "heart", color: ACTION_STYLES.favorite.fill },
  saved: { icon: "bookmark", color: ACTION_STYLES.watchlist.fill },
  rated: { icon: "star", color: colors.rating },
  topRated: { icon: "trophy", color: colors.rating },
  popular: { icon: "flame", color: colors.warning },
  lesserKnown: { icon: "telescope", color: colors.pro },
};
