import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { Card } from "./Card";
import { Poster } from "./Poster";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

/** `trailing` is outside the pressable area, so screen readers reach the controls in it. */
export function TitleRow({
  title,
  onPress,
  subtitle,
  trailing,
  children,
  style,
  ...pressableProps
}) {
  const description = subtitle ?? formatTitleMeta(title);
  const content = (
    <>
      <Poster title={title} width={52} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {description}
        </Text>
        {children}
      </View>
    </>
  );

  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <PressableScale
          accessibilityLabel={title.name}
          accessibilityHint={description}
          pressedScale={0.98}
          onPress={onPress}
          style={styles.content}
          {...pressableProps}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: 10 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, alignItems: "flex-start", gap: 3 },
});
