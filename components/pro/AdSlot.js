import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { createStyles, radius, spacing, withAlpha } from "../../theme";
import { FeatureCard } from "../common/FeatureCard";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { ProEmblem } from "./ProEmblem";

/** A banner for free users. Without an ad vendor it advertises Pro. */
export function AdSlot({ style }) {
  const { t } = useTranslation("pro");
  const styles = useStyles();
  const navigation = useNavigation();
  const { limits } = useAccount();
  if (!limits.ads) {
    return null;
  }
  return (
    <FeatureCard
      gradient="night"
      accessibilityLabel={t("ad.accessibilityLabel")}
      onPress={() => navigation.navigate("Paywall")}
      style={[styles.banner, style]}
    >
      <ProEmblem size={32} />
      <View style={styles.texts}>
        <Text variant="small" weight="bold" color="onFill" numberOfLines={1}>
          {t("ad.title")}
        </Text>
        <Text variant="caption" weight="regular" color="onImageSecondary" numberOfLines={1}>
          {t("ad.message")}
        </Text>
      </View>
      <View style={styles.badge}>
        <Text variant="caption" color="onImageSecondary">
          {t("ad.badge")}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="onImageSecondary" />
    </FeatureCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.poster,
  },
  texts: { flex: 1 },
  badge: {
    paddingHorizontal: 6,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: withAlpha(colors.onImage, 0.4),
  },
}));
