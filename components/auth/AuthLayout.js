import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "../../theme";
import { Card } from "../common/Card";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { TextLink } from "../common/TextLink";
import { PosterWall } from "./PosterWall";
import { Wordmark } from "./Wordmark";

/** The frame of the signed-out screens. The `switch…` props describe the link under the title. */
export function AuthLayout({ title, children, switchPrompt, switchLabel, onSwitch }) {
  const { t } = useTranslation("auth");
  const insets = useSafeAreaInsets();
  return (
    <Screen isScrollable hasTopInset={false} hasGutter={false} contentStyle={styles.content}>
      <View style={[styles.hero, { paddingTop: insets.top + 76 }]}>
        <PosterWall />
        <Wordmark />
        <Text weight="medium" color="textSecondary" align="center">
          {t("tagline")}
        </Text>
      </View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text accessibilityRole="header" variant="heading">
            {title}
          </Text>
          <View style={styles.switch}>
            <Text variant="small" color="textSecondary">
              {switchPrompt}
            </Text>
            <TextLink label={switchLabel} onPress={onSwitch} />
          </View>
        </View>
        {children}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.lg,
  },
  card: { gap: spacing.md, marginHorizontal: spacing.gutter, borderRadius: radius.sheet },
  heading: { gap: spacing.xs },
  switch: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
