import { MIN_OPINION_COUNT } from "@backrow/domain/tasteMatch";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGetTasteMatchQuery } from "../../store/pollsApi";
import { createStyles, radius, spacing } from "../../theme";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Poster } from "../common/Poster";
import { SectionError } from "../common/SectionError";
import { Skeleton } from "../common/Skeleton";
import { Text } from "../common/Text";
import { MatchRing } from "./MatchRing";

const LEVELS = [
  { name: "veryHigh", minPercent: 85 },
  { name: "high", minPercent: 70 },
  { name: "medium", minPercent: 45 },
  { name: "low", minPercent: 0 },
];

function MatchSummary({ leading, title, description }) {
  const { t } = useTranslation("polls");
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="overline" color="pro">
          {t("tasteMatch.title")}
        </Text>
        <Text variant="section">{title}</Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

function SharedTitles({ titles }) {
  const { t } = useTranslation("polls");
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.sharedTitles]}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t("tasteMatch.sharedTitles")}
        </Text>
        <Text variant="small" weight="semiBold" numberOfLines={2}>
          {titles.map((title) => title.name).join(", ")}
        </Text>
      </View>
      <View style={styles.posters}>
        {titles.map((title) => (
          <Poster key={title.id} title={title} width={32} borderRadius={5} />
        ))}
      </View>
    </View>
  );
}

export function TasteMatchCard({ userId }) {
  const { t } = useTranslation("polls");
  const { currentData, error, refetch } = useGetTasteMatchQuery({ userId });

  if (!currentData) {
    return error ? (
      <SectionError title={t("tasteMatch.title")} error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={118} borderRadius={radius.card} />
    );
  }
  if (currentData.match === null) {
    return (
      <Card>
        <MatchSummary
          leading={<IconTile icon="git-compare-outline" color="pro" size={56} />}
          title={t("tasteMatch.withheldTitle")}
          description={t("tasteMatch.withheldMessage", { count: MIN_OPINION_COUNT })}
        />
      </Card>
    );
  }

  const { percent, sharedGenres, sharedTitles } = currentData.match;
  const level = LEVELS.find(({ minPercent }) => percent >= minPercent);
  return (
    <Card>
      <MatchSummary
        leading={<MatchRing percent={percent} label={t("tasteMatch.label", { percent })} />}
        title={t(`tasteMatch.levels.${level.name}`)}
        description={
          sharedGenres.length > 0
            ? t("tasteMatch.sharedGenres", { genres: sharedGenres.join(", ") })
            : t("tasteMatch.noSharedGenres")
        }
      />
      {sharedTitles.length > 0 && <SharedTitles titles={sharedTitles} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  sharedTitles: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  posters: { flexDirection: "row", gap: spacing.xs },
}));
