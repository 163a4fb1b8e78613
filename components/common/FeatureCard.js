import { View } from "react-native";
import { createStyles, radius, spacing, withAlpha } from "../../theme";
import { Card } from "./Card";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

export function FeatureCard({
  gradient = "primary",
  icon,
  title,
  subtitle,
  trailing,
  onPress,
  children,
  style,
  ...cardProps
}) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={[styles.card, style]} {...cardProps}>
      <GradientFill gradient={gradient} />
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {Boolean(title) && (
        <View style={styles.heading}>
          {icon && <IconTile icon={icon} color="onFill" size={44} />}
          <View style={styles.titles}>
            <Text variant="section" color="onFill">
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="small" color="onFill">
                {subtitle}
              </Text>
            )}
          </View>
          {trailing ?? (onPress && <Icon name="arrow-forward" color="onFill" />)}
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, borderWidth: 0, overflow: "hidden" },
  circle: {
    position: "absolute",
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.onFill, 0.08),
  },
  topCircle: { top: -64, right: -40, width: 160, height: 160 },
  bottomCircle: { bottom: -56, left: -32, width: 104, height: 104 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1, gap: 2 },
}));
