import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, createStyles, spacing, useTheme, withAlpha } from "../../theme";
import { REASON_STYLES } from "../../theme/discover";
import { formatRuntime } from "../../utils/format";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { Poster } from "../common/Poster";
import { RatingPill } from "../common/RatingPill";
import { Text } from "../common/Text";
import { CardServices } from "./CardServices";
import { formatReason } from "./cardText";

const SCRIM_OPACITIES = [0, 0.3, 0.8, 0.96, 1];
const SCRIM_LOCATIONS = [0, 0.16, 0.38, 0.62, 1];

export const CardFace = memo(function CardFace({ card }) {
  const { t } = useTranslation("discover");
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.face}>
      <Poster title={card} borderRadius={0} hasCaption={false} style={styles.poster} />
      <View style={styles.reason}>
        <Pill
          variant="overlay"
          label={formatReason(card.reason, t)}
          style={styles.reasonPill}
          {...REASON_STYLES[card.reason.type]}
        />
      </View>
      <LinearGradient
        colors={SCRIM_OPACITIES.map((opacity) => withAlpha(colors.imageScrim, opacity))}
        locations={SCRIM_LOCATIONS}
        style={styles.details}
      >
        <View style={styles.heading}>
          <View style={styles.names}>
            <Text
              variant="title"
              color="onImage"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {card.name}
            </Text>
            {card.genres.length > 0 && (
              <Text variant="small" weight="medium" color="onImageSecondary" numberOfLines={1}>
                {card.genres.join(" · ")}
              </Text>
            )}
          </View>
          <Icon name="information-circle-outline" size={26} color="onImageSecondary" />
        </View>
        <View style={styles.pills}>
          <RatingPill rating={card.rating} variant="overlay" />
          <Pill variant="overlay" label={String(card.year)} />
          <Pill variant="overlay" label={t(`common:${card.type}`)} />
          {card.runtimeMinutes > 0 && (
            <Pill variant="overlay" label={formatRuntime(card.runtimeMinutes)} />
          )}
        </View>
        <CardServices serviceIds={card.serviceIds} />
      </LinearGradient>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  face: { flex: 1 },
  // A card that is shorter than 2:3 crops mostly the poster's bottom, which the details cover anyway.
  poster: {
    position: "absolute",
    top: "25%",
    width: "100%",
    minHeight: "100%",
    transform: [{ translateY: "-25%" }],
  },
  reason: { flexDirection: "row", padding: spacing.lg },
  // Many posters have lettering at the top, which must not show through.
  reasonPill: { backgroundColor: withAlpha(colors.imageScrim, 0.9) },
  details: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 72,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  names: { flex: 1, gap: 2 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
}));
