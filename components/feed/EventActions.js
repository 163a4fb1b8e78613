import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSaveToggle } from "../../hooks/useSaveToggle";
import { MIN_TARGET_SIZE, spacing } from "../../theme";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

function ActionButton({ icon, label, color = "textSecondary", ...pressableProps }) {
  return (
    <PressableScale style={styles.action} {...pressableProps}>
      <Icon name={icon} size={19} color={color} />
      <Text variant="small" weight="semiBold" color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

/** The comment count and the one-tap save to Want to Watch. */
export function EventActions({ event: { title, commentCount = 0 }, onComment }) {
  const { t } = useTranslation("feed");
  const { isSaved, toggleSaved } = useSaveToggle(title);

  return (
    <View style={styles.actions}>
      <ActionButton
        icon="chatbubble-outline"
        label={t("commentCount", { count: commentCount })}
        onPress={onComment}
      />
      <ActionButton
        icon={isSaved ? "bookmark" : "bookmark-outline"}
        color={isSaved ? "accent" : undefined}
        label={t(isSaved ? "save.saved" : "save.action")}
        accessibilityLabel={t("save.label", { name: title.name })}
        aria-selected={isSaved}
        onPress={toggleSaved}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", justifyContent: "space-between", marginVertical: -spacing.sm },
  action: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
});
