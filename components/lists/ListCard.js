import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, radius, spacing, useColor, withAlpha } from "../../theme";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { MemberAvatars } from "./MemberAvatars";
import { PosterFan } from "../common/PosterFan";
import { VisibilityPill } from "./VisibilityPill";
import { LIST_KIND_STYLES, getListColor } from "./listStyles";

/** A list's cover, for a two-column grid or a rail. Opens the list. */
export function ListCard({ list, style }) {
  const { t } = useTranslation("lists");
  const styles = useStyles();
  const navigation = useNavigation();
  const color = useColor(getListColor(list));
  const titleCount = t("titleCount", { count: list.itemCount });

  return (
    <Card
      accessibilityLabel={list.name}
      accessibilityHint={titleCount}
      onPress={() => navigation.push("ListDetail", { listId: list.id })}
      style={[styles.card, style]}
    >
      <LinearGradient
        colors={[withAlpha(color, 0.5), withAlpha(color, 0.1)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.cover}
      >
        <PosterFan
          titles={list.coverTitles}
          posterWidth={62}
          icon={LIST_KIND_STYLES[list.kind].icon}
        />
        {list.memberIds.length > 1 && (
          <View style={styles.members}>
            <MemberAvatars memberIds={list.memberIds} size={22} />
          </View>
        )}
      </LinearGradient>
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {list.name}
        </Text>
        <Text variant="small" color="textSecondary">
          {titleCount}
        </Text>
        <VisibilityPill visibility={list.visibility} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, overflow: "hidden" },
  cover: { height: 124, alignItems: "center", justifyContent: "center" },
  members: {
    position: "absolute",
    right: 6,
    bottom: 6,
    minHeight: 30,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  details: { alignItems: "flex-start", gap: 6, padding: spacing.md, paddingRight: spacing.xs },
}));
