import { countFilterCriteria } from "@backrow/domain/deckFilter";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTION_STYLES } from "../../theme";
import { CountBadge } from "../common/CountBadge";
import { DeckButton } from "./DeckButton";
import { UndoButton } from "./UndoButton";

const BUTTON_ACTIONS = ["skip", "watched", "favorite", "watchlist"];

export function DeckActionBar({ deck, canSwipe, onSwipe, onUndo, onOpenFilter }) {
  const { t } = useTranslation("discover");
  const criterionCount = countFilterCriteria(deck.filter);

  return (
    <View style={styles.bar}>
      <UndoButton undoableSwipe={deck.undoableSwipe} onPress={onUndo} />
      {BUTTON_ACTIONS.map((action) => (
        <DeckButton
          key={action}
          icon={ACTION_STYLES[action].icon}
          color={ACTION_STYLES[action].color}
          label={t(`actions.${action}`)}
          isDisabled={!canSwipe}
          onPress={() => onSwipe(deck.queue[0], action)}
        />
      ))}
      <DeckButton
        isSmall
        icon="options"
        color={criterionCount > 0 ? "accent" : "text"}
        label={t("filter.title")}
        aria-valuetext={t("filter.activeCount", { count: criterionCount })}
        onPress={onOpenFilter}
      >
        <CountBadge count={criterionCount} style={styles.badge} />
      </DeckButton>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  badge: { position: "absolute", top: -5, right: -5 },
});
