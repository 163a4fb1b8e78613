import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { CINEMA_COLORS } from "../../theme/polls";
import { drawRays } from "../../utils/posterArtwork/shapes";

const RADIUS = 260;
const RAY_COUNT = 16;
const RAYS_PATH = drawRays(RADIUS, RADIUS, RAY_COUNT);

/** Radiates from the centre of its parent and overflows it. */
export function LightRays() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.rays}>
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={RADIUS}
            cy={RADIUS}
            r={RADIUS}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0" stopColor={CINEMA_COLORS.gold} stopOpacity={0.42} />
            <Stop offset="0.45" stopColor={CINEMA_COLORS.gold} stopOpacity={0.11} />
            <Stop offset="1" stopColor={CINEMA_COLORS.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={`url(#${gradientId})`} />
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rays: {
    position: "absolute",
    top: "50%",
    left: "50%",
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    marginTop: -RADIUS,
    marginLeft: -RADIUS,
    pointerEvents: "none",
  },
});
