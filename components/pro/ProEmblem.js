import { View } from "react-native";
import { createStyles, getTint, radius } from "../../theme";
import { GradientFill } from "../common/GradientFill";
import { Icon } from "../common/Icon";

export function ProEmblem({ icon = "diamond", size = 56 }) {
  const styles = useStyles();
  return (
    <View style={[styles.halo, { padding: size / 8 }]}>
      <View style={[styles.disc, { width: size, height: size }]}>
        <GradientFill gradient="pro" />
        <Icon name={icon} size={size / 2} color="onFill" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  halo: { alignSelf: "center", borderRadius: radius.pill, backgroundColor: getTint(colors.pro) },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    overflow: "hidden",
  },
}));
