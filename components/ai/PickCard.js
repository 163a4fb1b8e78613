import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { createStyles, radius, spacing } from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Poster } from "../common/Poster";
import { PressableScale } from "../common/PressableScale";
import { RatingPill } from "../common/RatingPill";
import { Text } from "../common/Text";
import { PickServices } from "./PickServices";

export function PickCard({ pick: { title, reason }, services, onAddToList, onOpenDetail }) {
  const { t } = useTranslation("ai");
  const styles = useStyles();
  const listCount = useTitleStatus(title.id).listIds.length;
  const addLabel = listCount > 0 ? t("picks.listed", { count: listCount }) : t("picks.addToList");
  const getActionLabel = (action) => t("picks.actionLabel", { action, name: title.name });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <PressableScale aria-hidden onPress={onOpenDetail}>
          <Poster title={title} width={88} borderRadius={radius.control} />
        </PressableScale>
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text
              accessibilityRole="header"
              variant="section"
              numberOfLines={3}
              style={styles.fill}
            >
              {title.name}
            </Text>
            <RatingPill rating={title.rating} />
          </View>
          <Text variant="caption" color="textSecondary">
            {formatTitleMeta(title)}
          </Text>
          <Text variant="small" style={styles.reason}>
            {reason}
          </Text>
        </View>
      </View>
      {services && <PickServices services={services} />}
      <View style={styles.actions}>
        <Button
          size="small"
          variant={listCount > 0 ? "secondary" : "primary"}
          icon={listCount > 0 ? "checkmark" : "bookmark"}
          label={addLabel}
          accessibilityLabel={getActionLabel(addLabel)}
          onPress={onAddToList}
          style={styles.fill}
        />
        <Button
          size="small"
          variant="secondary"
          icon="information-circle-outline"
          label={t("picks.detail")}
          accessibilityLabel={getActionLabel(t("picks.detail"))}
          onPress={onOpenDetail}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  fill: { flex: 1 },
  reason: {
    marginTop: 6,
    padding: 10,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
    overflow: "hidden",
  },
  actions: { flexDirection: "row", gap: spacing.sm },
}));
