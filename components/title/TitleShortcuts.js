import { getTitleSummary } from "@backrow/domain/titles";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { spacing } from "../../theme";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Stars } from "../common/Stars";
import { Text } from "../common/Text";

function Shortcut({ icon, color, label, onPress, children }) {
  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.shortcut}>
      <IconTile icon={icon} color={color} size={36} />
      <View style={styles.texts}>
        <Text variant="small" weight="bold">
          {label}
        </Text>
        {children}
      </View>
    </Card>
  );
}

export function TitleShortcuts({ title }) {
  const { t } = useTranslation("title");
  const navigation = useNavigation();
  const { review } = useTitleStatus(title.id);
  const params = { title: getTitleSummary(title) };

  return (
    <View style={styles.row}>
      <Shortcut
        icon="create"
        color="rating"
        label={t(review ? "actions.editReview" : "actions.writeReview")}
        onPress={() => navigation.navigate("ReviewEditor", params)}
      >
        {review && <Stars stars={review.stars} size={12} />}
      </Shortcut>
      <Shortcut
        icon="podium"
        label={t("actions.startPoll")}
        onPress={() => navigation.navigate("CreatePoll", params)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  shortcut: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
