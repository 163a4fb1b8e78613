import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  GENRE_STYLES,
  MAX_COMPACT_FONT_SCALE,
  radius,
  shadows,
  spacing,
  useColor,
  withAlpha,
} from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { Pill } from "../common/Pill";
import { Poster } from "../common/Poster";
import { RatingPill } from "../common/RatingPill";
import { Text } from "../common/Text";

export const HERO_POSTER_WIDTH = 110;

const POSTER_TOP = 132;
const BACKDROP_HEIGHT = 230;
const MAX_LARGE_NAME_LENGTH = 24;

export function TitleHero({ title }) {
  const insets = useSafeAreaInsets();
  const background = useColor("background");

  return (
    <View style={[styles.hero, { paddingTop: insets.top + POSTER_TOP }]}>
      <View style={[styles.backdrop, { height: insets.top + BACKDROP_HEIGHT }]}>
        <Poster
          title={title}
          borderRadius={0}
          blurRadius={8}
          hasCaption={false}
          style={[StyleSheet.absoluteFill, styles.backdropPoster]}
        />
        {/* The first stop keeps the status bar readable, and the last two the name. */}
        <LinearGradient
          colors={[0.55, 0.08, 0.82, 1].map((alpha) => withAlpha(background, alpha))}
          locations={[0, 0.32, 0.76, 0.98]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.identity}>
        <View style={styles.posterShadow}>
          <Poster title={title} width={HERO_POSTER_WIDTH} />
        </View>
        <View style={styles.texts}>
          <Text
            accessibilityRole="header"
            variant={title.name.length > MAX_LARGE_NAME_LENGTH ? "heading" : "title"}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title.name}
          </Text>
          <Text variant="small" weight="medium" color="textSecondary">
            {formatTitleMeta(title)}
          </Text>
          <RatingPill rating={title.rating} />
        </View>
      </View>
      <View style={styles.genres}>
        {title.genres.map((genre) => (
          <Pill key={genre} label={genre} {...GENRE_STYLES[genre]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: spacing.gutter },
  identity: { flexDirection: "row", gap: 14 },
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, overflow: "hidden" },
  // An edge shared with the gradient shows as a line at fractional pixel densities.
  backdropPoster: { bottom: 2 },
  posterShadow: {
    alignSelf: "flex-start",
    borderRadius: radius.poster,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1, alignItems: "flex-start", justifyContent: "flex-end", gap: 6, paddingTop: 56 },
  genres: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
