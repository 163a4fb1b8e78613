import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useLimitText } from "../../hooks/useLimitText";
import { createStyles, radius, spacing, withAlpha } from "../../theme";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { BENEFIT_ICONS } from "./benefitIcons";
import { LimitUsage } from "./LimitUsage";
import { ProEmblem } from "./ProEmblem";

/** The inline form of UpgradeSheet. A Pro user at a limit sees the reset time and no offer. */
export function UpgradePrompt({ limitName, style }) {
  const { t } = useTranslation("pro");
  const styles = useStyles();
  const navigation = useNavigation();
  const { isPro } = useAccount();
  const { title, message } = useLimitText(limitName);

  return (
    <Card accessibilityLiveRegion="polite" style={[styles.card, style]}>
      <View style={[styles.circle, styles.leftCircle]} />
      <View style={[styles.circle, styles.rightCircle]} />
      <View style={styles.heading}>
        <ProEmblem icon={BENEFIT_ICONS[limitName]} />
        <Text accessibilityRole="header" variant="section" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <LimitUsage limitName={limitName} />
      {!isPro && (
        <Button
          variant="pro"
          icon="diamond"
          label={t("upgrade")}
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    justifyContent: "center",
    gap: spacing.lg,
    borderColor: withAlpha(colors.pro, 0.4),
    overflow: "hidden",
  },
  heading: { gap: spacing.sm },
  circle: { position: "absolute", aspectRatio: 1, borderRadius: radius.pill },
  leftCircle: { top: -48, left: -44, width: 120, backgroundColor: withAlpha(colors.rating, 0.09) },
  rightCircle: { top: -84, right: -56, width: 170, backgroundColor: withAlpha(colors.pro, 0.11) },
}));
