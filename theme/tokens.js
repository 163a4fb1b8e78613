export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radius = {
  small: 8,
  control: 12,
  poster: 15,
  card: 20,
  toast: 22,
  sheet: 28,
  pill: 999,
};

/** Animation durations in milliseconds. */
export const durations = { fast: 110, sheet: 240, bar: 380 };

export const MIN_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 1.5;
/** For text in a fixed width, which a larger scale would truncate or break within a word. */
export const MAX_COMPACT_FONT_SCALE = 1.15;
export const POSTER_ASPECT_RATIO = 2 / 3;
export const TAB_BAR_HEIGHT = 60;
export const DISABLED_OPACITY = 0.45;

/** Each weight is its own font family, because Android does not select among loaded weights. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
};
