import {
  GOLDEN_BONUS,
  HITS_PER_MULTIPLIER,
  MAX_MULTIPLIER,
  SPOILER_PENALTY,
} from "@backrow/domain/gameRound";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, spacing } from "../../theme";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { GamePosterArtwork } from "./GamePosterArtwork";

const RULES = [
  { kind: "regular", values: { count: HITS_PER_MULTIPLIER, max: MAX_MULTIPLIER } },
  { kind: "golden", values: { points: GOLDEN_BONUS } },
  { kind: "spoiler", values: { points: SPOILER_PENALTY } },
];

export function GameRules() {
  const { t } = useTranslation("game");
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {RULES.map(({ kind, values }) => (
        <View key={kind} accessible style={styles.rule}>
          <GamePosterArtwork kind={kind} width={38} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`rules.${kind}.title`)}</Text>
            <Text variant="small" color="textSecondary">
              {t(`rules.${kind}.message`, values)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="small" color="textSecondary" style={styles.note}>
        {t("rules.note")}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  rule: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  note: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
