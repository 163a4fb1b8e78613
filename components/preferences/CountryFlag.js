import { View } from "react-native";
import FlagImage from "react-native-country-flag";
import { createStyles, spacing } from "../../theme";
import { Text } from "../common/Text";

const HEIGHT = 20;

/** The flag image loads from the network, so the country code stands behind it. */
export function CountryFlag({ code }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Text variant="caption" weight="bold" allowFontScaling={false}>
        {code}
      </Text>
      <FlagImage isoCode={code} size={HEIGHT} style={styles.image} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: HEIGHT * 1.6,
    height: HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: spacing.xs,
    backgroundColor: colors.controlBorder,
    overflow: "hidden",
  },
  image: { position: "absolute" },
}));
