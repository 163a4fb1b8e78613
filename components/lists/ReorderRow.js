import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { playHaptic } from "../../services/haptics";
import { spacing } from "../../theme";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Poster } from "../common/Poster";
import { Text } from "../common/Text";

export const DRAG_DELAY_MS = 180;

/** onMoveUp and onMoveDown are undefined at the ends of the list. */
export function ReorderRow({ title, onMoveUp, onMoveDown }) {
  const { t } = useTranslation("lists");
  const startDrag = useReorderableDrag();

  function handleLongPress() {
    playHaptic("impact");
    startDrag();
  }

  return (
    <Card style={styles.card}>
      <Pressable
        accessibilityLabel={title.name}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={handleLongPress}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={24} color="textSecondary" />
        <Poster title={title} width={36} />
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {title.name}
        </Text>
      </Pressable>
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={t("reorder.moveUp", { name: title.name })}
        isDisabled={!onMoveUp}
        onPress={onMoveUp}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={t("reorder.moveDown", { name: title.name })}
        isDisabled={!onMoveDown}
        onPress={onMoveDown}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.sm,
  },
  handle: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
});
