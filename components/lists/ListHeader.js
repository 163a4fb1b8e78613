import { LinearGradient } from "expo-linear-gradient";
import { Keyboard, StyleSheet } from "react-native";
import { useColor, withAlpha } from "../../theme";
import { Header } from "../common/Header";
import { getListColor } from "./listStyles";

/** List Detail's top bar, over a glow in the list's color. During a search, Back ends the search. */
export function ListHeader({ list, listFilter, actions }) {
  const color = useColor(getListColor(list));

  function endSearch() {
    Keyboard.dismiss();
    listFilter.setSearch("");
  }

  return (
    <>
      <LinearGradient colors={[withAlpha(color, 0.3), withAlpha(color, 0)]} style={styles.glow} />
      {listFilter.isSearching ? (
        <Header hasBackButton title={list.name} onBack={endSearch} />
      ) : (
        <Header hasBackButton actions={actions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", top: 0, left: 0, right: 0, height: 190, pointerEvents: "none" },
});
