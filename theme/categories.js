/** `color` is a theme token. `fill` is the theme-independent value for use over a poster. */
export const ACTION_STYLES = {
  watchlist: { icon: "bookmark", color: "accent", fill: "#4C8DFF" },
  favorite: { icon: "heart", color: "favorite", fill: "#FF3B5C" },
  watched: { icon: "eye", color: "success", fill: "#34D399" },
  skip: { icon: "close", color: "textSecondary", fill: "#A8B5C7" },
};

export const GENRE_STYLES = {
  Action: { icon: "flash", color: "#F97316" },
  Adventure: { icon: "compass", color: "#10B981" },
  Animation: { icon: "color-palette", color: "#EC4899" },
  Biography: { icon: "person", color: "#D99A1E" },
  Comedy: { icon: "happy", color: "#E5A800" },
  Crime: { icon: "finger-print", color: "#F05252" },
  Documentary: { icon: "videocam", color: "#14B8A6" },
  Drama: { icon: "film", color: "#818CF8" },
  Family: { icon: "balloon", color: "#22B5EE" },
  Fantasy: { icon: "color-wand", color: "#B275F8" },
  History: { icon: "hourglass", color: "#D08A4B" },
  Horror: { icon: "skull", color: "#F43F5E" },
  Music: { icon: "musical-notes", color: "#DC62F0" },
  Mystery: { icon: "key", color: "#9B7BF8" },
  Romance: { icon: "rose", color: "#FB7185" },
  "Sci-Fi": { icon: "planet", color: "#06B6D4" },
  Sport: { icon: "trophy", color: "#22C55E" },
  Thriller: { icon: "pulse", color: "#4C8DFF" },
  War: { icon: "shield", color: "#84A62A" },
  Western: { icon: "sunny", color: "#EA8A2E" },
};

export const SERVICE_COLORS = {
  netflix: { background: "#E50914", text: "#FFFFFF" },
  "prime-video": { background: "#0569E8", text: "#FFFFFF" },
  "disney-plus": { background: "#0A6875", text: "#FFFFFF" },
  "hbo-max": { background: "#3A2BE0", text: "#FFFFFF" },
  "apple-tv-plus": { background: "#0B0B0D", text: "#FFFFFF" },
  hulu: { background: "#1CE783", text: "#06210F" },
  "paramount-plus": { background: "#0058E6", text: "#FFFFFF" },
  peacock: { background: "#FCCC12", text: "#17130A" },
  "bbc-iplayer": { background: "#FF4C98", text: "#1C0610" },
  "canal-plus": { background: "#1A1A1A", text: "#FFFFFF" },
  mubi: { background: "#001489", text: "#FFFFFF" },
  "criterion-channel": { background: "#E8E2D4", text: "#1C1A15" },
  starz: { background: "#06474F", text: "#FFFFFF" },
  shudder: { background: "#A30F14", text: "#FFFFFF" },
};

export const AVATAR_FILLS = {
  blue: "#2563EB",
  violet: "#7C3AED",
  pink: "#CE2271",
  red: "#DC2626",
  orange: "#C2410C",
  green: "#15803D",
  teal: "#0F766E",
  slate: "#556581",
};

export const STATUS_STYLES = {
  info: { icon: "information-circle", color: "accent" },
  success: { icon: "checkmark-circle", color: "success" },
  warning: { icon: "warning", color: "warning" },
  error: { icon: "alert-circle", color: "danger" },
};
