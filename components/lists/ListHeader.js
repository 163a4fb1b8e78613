import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useColor, withAlpha } from "../../theme";
import { Header } from "../common/Header";
import { getListColor } from "./listStyles";

/** List Detail's top bar, over a glow in the list's color. */
export function ListHeader({ list, ...headerProps }) {
  const color = useColor(getListColor(list));
  return (
    <>
      <LinearGradient colors={[withAlpha(color, 0.3), withAlpha(color, 0)]} style={styles.glow} />
      <Header hasBackButton {...headerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", top: 0, left: 0, right: 0, height: 190, pointerEvents: "none" },
});
