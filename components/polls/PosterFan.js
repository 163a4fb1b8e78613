import { View } from "react-native";
import { createStyles, radius } from "../../theme";
import { POLL_MODE_STYLES } from "../../theme/polls";
import { GradientFill } from "../common/GradientFill";
import { Icon } from "../common/Icon";
import { Poster } from "../common/Poster";

const POSTER_WIDTH = 58;

/** In drawing order, so the first title is on top. */
const SLOTS = [
  { index: 2, transform: [{ translateX: -19 }, { rotate: "-11deg" }, { scale: 0.84 }] },
  { index: 1, transform: [{ translateX: 19 }, { rotate: "11deg" }, { scale: 0.84 }] },
  { index: 0, transform: [] },
];

/** Fans out the first three titles. A slot without a title shows the poll's mode. */
export function PosterFan({ titles, mode }) {
  const styles = useStyles();
  const { icon, gradient } = POLL_MODE_STYLES[mode];
  return (
    <View style={styles.fan}>
      {SLOTS.map(({ index, transform }) => (
        <View key={index} style={[styles.slot, { transform }]}>
          {titles[index] ? (
            <Poster title={titles[index]} width={POSTER_WIDTH} borderRadius={radius.small} />
          ) : (
            <View style={styles.emptySlot}>
              <GradientFill gradient={gradient} />
              {index === 0 && <Icon name={icon} size={24} color="onFill" />}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fan: { width: 100, height: 96, alignItems: "center", justifyContent: "center" },
  slot: { position: "absolute", padding: 2, borderRadius: 10, backgroundColor: colors.card },
  emptySlot: {
    width: POSTER_WIDTH,
    height: POSTER_WIDTH * 1.5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    overflow: "hidden",
  },
}));
