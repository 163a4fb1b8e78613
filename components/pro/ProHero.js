import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../theme";
import { FeatureCard } from "../common/FeatureCard";
import { IconTile } from "../common/IconTile";
import { Text } from "../common/Text";

export function ProHero({ icon = "diamond", title, subtitle }) {
  return (
    <FeatureCard gradient="proFill" style={styles.card}>
      <IconTile icon={icon} color="onFill" size={56} style={styles.disc} />
      <View accessibilityLiveRegion="polite" style={styles.texts}>
        <Text accessibilityRole="header" variant="heading" color="onFill" align="center">
          {title}
        </Text>
        <Text variant="small" color="onFill" align="center">
          {subtitle}
        </Text>
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm },
  disc: { borderRadius: radius.pill },
  texts: { gap: 2 },
});
