import { View } from "react-native";
import { POSTER_ASPECT_RATIO, createStyles, radius, withAlpha } from "../../theme";
import { Icon } from "../common/Icon";
import { Poster } from "../common/Poster";

/** Listed from back to front. offset is in poster widths. */
const SLOTS = [
  { titleIndex: 2, offset: 0.56, rotate: "11deg", scale: 0.84 },
  { titleIndex: 1, offset: -0.56, rotate: "-11deg", scale: 0.84 },
  { titleIndex: 0, offset: 0, rotate: "0deg", scale: 1 },
];

/** A list's first three posters, fanned out. An empty slot is a blank card; the first shows `icon`. */
export function PosterFan({ titles, posterWidth, icon }) {
  const styles = useStyles();
  const posterSize = { width: posterWidth, height: posterWidth / POSTER_ASPECT_RATIO };

  return (
    <View aria-hidden style={[styles.fan, { width: posterWidth * 2.2, height: posterSize.height }]}>
      {SLOTS.map(({ titleIndex, offset, rotate, scale }) => {
        const title = titles[titleIndex];
        const transform = [{ translateX: offset * posterWidth }, { rotate }, { scale }];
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
            {!title && titleIndex === 0 && <Icon name={icon} size={24} color="placeholder" />}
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
    backgroundColor: colors.inset,
  },
  filledSlot: { boxShadow: `0 4px 12px ${withAlpha(colors.imageScrim, 0.4)}` },
  emptySlot: { borderWidth: 1, borderColor: colors.border },
}));
