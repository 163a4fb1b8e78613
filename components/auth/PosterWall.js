import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useTheme, withAlpha } from "../../theme";
import { Poster } from "../common/Poster";

const POSTER_WIDTH = 84;

const COLUMNS = [
  ["Music", "Fantasy", "Sport", "Crime"],
  ["Horror", "Western", "Family", "Mystery"],
  ["Sci-Fi", "Romance", "War", "Comedy"],
  ["Thriller", "Adventure", "Action", "Drama"],
  ["Animation", "Documentary", "History", "Biography"],
].map((genres) => genres.map((genre) => ({ id: genre, genres: [genre] })));

/** A tilted wall of poster artwork. It fades behind the status bar and behind the wordmark. */
export function PosterWall() {
  const { colors } = useTheme();
  const getFadeColors = (alphas) => alphas.map((alpha) => withAlpha(colors.background, alpha));

  return (
    <View style={[StyleSheet.absoluteFill, styles.wall]}>
      <View style={styles.columns}>
        {COLUMNS.map((titles, columnIndex) => (
          <View key={titles[0].id} style={[styles.column, columnIndex % 2 === 1 && styles.raised]}>
            {titles.map((title) => (
              <Poster key={title.id} title={title} width={POSTER_WIDTH} hasCaption={false} />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient colors={getFadeColors([0.8, 0])} style={styles.topFade} />
      <LinearGradient colors={getFadeColors([0, 0.9, 1])} style={styles.bottomFade} />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { alignItems: "center", overflow: "hidden" },
  columns: {
    flexDirection: "row",
    gap: 10,
    transformOrigin: "top",
    transform: [{ rotate: "-8deg" }],
  },
  column: { gap: 10 },
  raised: { marginTop: -84 },
  topFade: { position: "absolute", top: 0, width: "100%", height: 64 },
  bottomFade: { position: "absolute", bottom: 0, width: "100%", height: 170 },
});
