import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { GENRE_STYLES, useColor, withAlpha } from "../../theme";
import { Header } from "../common/Header";
import { LIST_KIND_STYLES } from "./listStyles";

function getGlowColor({ kind, coverTitles }) {
  const genreColor = GENRE_STYLES[coverTitles[0]?.genres[0]]?.color;
  return kind === "custom" && genreColor ? genreColor : LIST_KIND_STYLES[kind].color;
}

/** List Detail's top bar, over a glow in the color of the list or of its first title's genre. */
export function ListHeader({ list, ...headerProps }) {
  const color = useColor(getGlowColor(list));
  return (
    <>
      <LinearGradient colors={[withAlpha(color, 0.3), withAlpha(color, 0)]} style={styles.glow} />
      <Header hasBackButton {...headerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", top: 0, left: 0, right: 0, height: 240, pointerEvents: "none" },
});
