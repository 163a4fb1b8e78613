import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createStyles, spacing, withAlpha } from "../../theme";
import { Card } from "../common/Card";
import { Poster } from "../common/Poster";
import { Text } from "../common/Text";
import { MemberAvatars } from "./MemberAvatars";
import { PosterFan } from "../common/PosterFan";
import { VisibilityPill } from "./VisibilityPill";
import { LIST_KIND_STYLES } from "./listStyles";

/** A list's cover, for a two-column grid or a rail. Opens the list. */
export function ListCard({ list, style }) {
  const { t } = useTranslation("lists");
  const styles = useStyles();
  const navigation = useNavigation();
  const [firstTitle] = list.coverTitles;
  const titleCount = t("titleCount", { count: list.itemCount });

  return (
    <Card
      accessibilityLabel={list.name}
      accessibilityHint={titleCount}
      onPress={() => navigation.push("ListDetail", { listId: list.id })}
      style={[styles.card, style]}
    >
      <View style={styles.cover}>
        {firstTitle && (
          <Poster
            title={firstTitle}
            hasCaption={false}
            blurRadius={24}
            borderRadius={0}
            style={styles.backdrop}
          />
        )}
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        <PosterFan
          titles={list.coverTitles}
          posterWidth={62}
          icon={LIST_KIND_STYLES[list.kind].icon}
        />
      </View>
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {list.name}
        </Text>
        <View style={styles.countRow}>
          <Text variant="small" color="textSecondary">
            {titleCount}
          </Text>
          {list.memberIds.length > 1 && <MemberAvatars memberIds={list.memberIds} size={22} />}
        </View>
        <VisibilityPill visibility={list.visibility} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, overflow: "hidden" },
  cover: {
    height: 124,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.inset,
  },
  backdrop: { position: "absolute", width: "130%" },
  scrim: { backgroundColor: withAlpha(colors.inset, 0.55) },
  details: { alignItems: "flex-start", gap: spacing.xs, padding: spacing.md },
  countRow: {
    alignSelf: "stretch",
    minHeight: 26,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
