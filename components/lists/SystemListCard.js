import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing, useColor, withAlpha } from "../../theme";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Text } from "../common/Text";
import { PosterFan } from "../common/PosterFan";
import { LIST_KIND_STYLES } from "./listStyles";

export function SystemListCard({ list }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { icon, color } = LIST_KIND_STYLES[list.kind];
  const tint = useColor(color);
  const summary = `${t("titleCount", { count: list.itemCount })} · ${t(`visibility.${list.visibility}.label`)}`;

  return (
    <Card
      accessibilityLabel={list.name}
      accessibilityHint={summary}
      onPress={() => navigation.navigate("ListDetail", { listId: list.id })}
      style={styles.card}
    >
      <LinearGradient
        colors={[withAlpha(tint, 0), withAlpha(tint, 0.26)]}
        start={{ x: 0.4, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="section">{list.name}</Text>
        <Text variant="small" color="textSecondary">
          {summary}
        </Text>
      </View>
      <PosterFan titles={list.coverTitles} posterWidth={48} icon="add" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    overflow: "hidden",
  },
  texts: { flex: 1, gap: 2 },
});
