import { GENRES } from "@backrow/domain/genres";
import { chunk } from "es-toolkit";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useTheme, withAlpha } from "../../theme";
import { Poster } from "../common/Poster";

const POSTER_WIDTH = 98;

const COLUMNS = chunk(
  GENRES.slice(1, 16).map((genre) => ({ id: genre, genres: [genre] })),
  3,
);

/** A tilted wall of poster artwork that fades into the background. */
export function PosterWall() {
  const { colors } = useTheme();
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
      <LinearGradient
        colors={[0.5, 0.12, 0.5, 0.94, 1].map((alpha) => withAlpha(colors.background, alpha))}
        locations={[0, 0.2, 0.46, 0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { alignItems: "center", overflow: "hidden" },
  columns: { flexDirection: "row", gap: 10, marginTop: -30, transform: [{ rotate: "-9deg" }] },
  column: { gap: 10 },
  raised: { marginTop: -70 },
});
