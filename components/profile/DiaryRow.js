import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatCalendarDate, formatTitleMeta } from "../../utils/format";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Poster } from "../common/Poster";
import { PressableScale } from "../common/PressableScale";
import { Stars } from "../common/Stars";
import { Text } from "../common/Text";

function DateLabel({ watchedAt }) {
  const date = parseISO(watchedAt);
  return (
    <View style={styles.date}>
      <Text variant="heading">{format(date, "d")}</Text>
      <Text variant="overline" color="textSecondary">
        {format(date, "MMM")}
      </Text>
    </View>
  );
}

export function DiaryRow({ entry, onEdit }) {
  const { title, watchedAt, isDateExact, isRewatch, stars } = entry;
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const description = compact([
    isDateExact ? formatCalendarDate(watchedAt) : t("diary.undated"),
    isRewatch && t("title:viewings.rewatch"),
    stars && t("common:stars", { stars }),
  ]).join(", ");

  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityLabel={title.name}
        aria-valuetext={description}
        pressedScale={0.98}
        onPress={() => navigation.push("TitleDetail", { titleId: title.id })}
        style={styles.content}
      >
        {isDateExact && <DateLabel watchedAt={watchedAt} />}
        <Poster title={title} width={48} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title.name}
          </Text>
          <Text variant="caption" weight="medium" color="textSecondary">
            {formatTitleMeta(title)}
          </Text>
          <View style={styles.marks}>
            {stars !== null && <Stars stars={stars} size={13} />}
            {isRewatch && (
              <View style={styles.rewatch}>
                <Icon name="repeat" size={14} color="success" />
                <Text variant="caption" color="success">
                  {t("title:viewings.rewatch")}
                </Text>
              </View>
            )}
          </View>
        </View>
      </PressableScale>
      <IconButton
        variant="plain"
        icon="calendar-outline"
        label={t("diary.editEntry", { name: title.name })}
        onPress={() => onEdit(entry)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 10, paddingRight: spacing.xs },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  date: { minWidth: 38, alignItems: "center" },
  texts: { flex: 1, gap: 3 },
  marks: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  rewatch: { flexDirection: "row", alignItems: "center", gap: 3 },
});
