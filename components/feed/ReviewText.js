import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MIN_TARGET_SIZE, createStyles, radius, spacing } from "../../theme";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

const COLLAPSED_LINE_COUNT = 4;

/** A review's text, behind a cover until tapped if it has a spoiler. */
export function ReviewText({ review: { text, hasSpoiler }, isExpanded = false, onPress }) {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  // A recycled list cell keeps its state, so the state names the text that was revealed.
  const [revealedText, setRevealedText] = useState(null);

  if (!text) {
    return null;
  }
  if (hasSpoiler && revealedText !== text) {
    return (
      <PressableScale
        accessibilityLabel={t("spoiler.label")}
        pressedScale={0.98}
        onPress={() => setRevealedText(text)}
        style={styles.cover}
      >
        <Icon name="eye-off" size={18} color="warning" />
        <Text variant="small" weight="semiBold" style={styles.warning}>
          {t("spoiler.warning")}
        </Text>
        <Text variant="small" weight="bold" color="warning">
          {t("spoiler.show")}
        </Text>
      </PressableScale>
    );
  }
  const content = <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</Text>;
  return onPress ? (
    <PressableScale pressedScale={0.98} onPress={onPress}>
      {content}
    </PressableScale>
  ) : (
    content
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningSurface,
  },
  warning: { flex: 1 },
}));
