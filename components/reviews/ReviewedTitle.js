import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Poster } from "../common/Poster";
import { PressableScale } from "../common/PressableScale";
import { Stars } from "../common/Stars";
import { Text } from "../common/Text";

/** The title and stars of a review, above children. Opens Title Detail. */
export function ReviewedTitle({ review: { title, stars }, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableScale
      accessibilityLabel={title.name}
      accessibilityHint={t("stars", { stars })}
      pressedScale={0.98}
      onPress={() => navigation.push("TitleDetail", { titleId: title.id })}
      style={styles.row}
    >
      <Poster title={title} width={44} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title.name}
        </Text>
        <Stars stars={stars} size={15} />
        {children}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
});
