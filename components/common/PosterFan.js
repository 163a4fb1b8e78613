import { View } from "react-native";
import { POSTER_ASPECT_RATIO, createStyles, radius, withAlpha } from "../../theme";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { Poster } from "./Poster";

/** Listed from back to front. */
const SLOTS = [
  { titleIndex: 2, direction: 1, rotate: "11deg", scale: 0.84 },
  { titleIndex: 1, direction: -1, rotate: "-11deg", scale: 0.84 },
  { titleIndex: 0, direction: 0, rotate: "0deg", scale: 1 },
];

/**
 * Fans out the first three of titles, `offset` poster widths apart. An empty slot is a blank card,
 * filled with the optional gradient; the first shows `icon`.
 */
export function PosterFan({ titles, posterWidth, offset = 0.56, icon, gradient }) {
  const styles = useStyles();
  const posterSize = { width: posterWidth, height: posterWidth / POSTER_ASPECT_RATIO };
  const width = posterWidth * (1.08 + 2 * offset);

  return (
    <View aria-hidden style={[styles.fan, { width, height: posterSize.height }]}>
      {SLOTS.map(({ titleIndex, direction, rotate, scale }) => {
        const title = titles[titleIndex];
        const transform = [{ translateX: direction * offset * posterWidth }, { rotate }, { scale }];
        return (
          <View
            key={titleIndex}
            style={[
              styles.slot,
              title ? styles.filledSlot : styles.emptySlot,
              posterSize,
              { transform },
            ]}
          >
            {title && <Poster title={title} width={posterWidth} borderRadius={radius.small} />}
            {!title && gradient && <GradientFill gradient={gradient} />}
            {!title && titleIndex === 0 && (
              <Icon name={icon} size={24} color={gradient ? "onFill" : "placeholder"} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fan: { alignItems: "center" },
  slot: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    backgroundColor: colors.field,
  },
  filledSlot: { boxShadow: `0 4px 12px ${withAlpha(colors.imageScrim, 0.4)}` },
  emptySlot: { borderWidth: 1, borderColor: colors.controlBorder, overflow: "hidden" },
}));
