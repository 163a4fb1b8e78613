import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatQuestion } from "../../utils/pollText";
import { PosterFan } from "../common/PosterFan";
import { Text } from "../common/Text";
import { CinemaCard } from "./CinemaCard";

export function NoWinnerBanner({ poll }) {
  const { t } = useTranslation("polls");
  return (
    <CinemaCard>
      <Text variant="small" weight="medium" color="onImageSecondary" align="center">
        {formatQuestion(poll)}
      </Text>
      <PosterFan titles={[]} posterWidth={64} icon="moon" gradient="night" />
      <View style={styles.texts}>
        <Text accessibilityRole="header" variant="title" color="onImage" align="center">
          {t("winner.none")}
        </Text>
        <Text variant="small" color="onImageSecondary" align="center">
          {t(`modes.${poll.mode}.noWinner`)}
        </Text>
      </View>
    </CinemaCard>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
