import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { ACTION_STYLES, MIN_TARGET_SIZE, spacing } from "../../theme";
import { Pill } from "../common/Pill";
import { RatingPill } from "../common/RatingPill";
import { Text } from "../common/Text";
import { TitleRow } from "../common/TitleRow";
import { SelectionMark } from "./SelectionMark";

function getLibraryAction({ isFavorite, isWatched, isSaved }) {
  if (isFavorite) return "favorite";
  if (isWatched) return "watched";
  return isSaved ? "watchlist" : null;
}

/** isSelected is undefined where a press opens the title instead of picking it. */
export function SearchResultRow({ title, isSelected, onPress }) {
  const { t } = useTranslation("search");
  const action = getLibraryAction(useTitleStatus(title.id));
  const statusLabel = action ? t(`status.${action}`) : undefined;

  return (
    <TitleRow
      title={title}
      onPress={onPress}
      aria-selected={isSelected}
      aria-valuetext={statusLabel}
      trailing={
        isSelected !== undefined && (
          // It repeats the row's own action, so screen readers skip it.
          <Pressable aria-hidden onPress={onPress} style={styles.trailing}>
            <SelectionMark isSelected={isSelected} />
          </Pressable>
        )
      }
    >
      <View style={styles.details}>
        <RatingPill rating={title.rating} />
        {action ? (
          <Pill
            icon={ACTION_STYLES[action].icon}
            color={ACTION_STYLES[action].color}
            label={statusLabel}
            style={styles.shrunk}
          />
        ) : (
          <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.shrunk}>
            {title.genres.slice(0, 2).join(", ")}
          </Text>
        )}
      </View>
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  shrunk: { flexShrink: 1 },
  trailing: {
    width: MIN_TARGET_SIZE,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
