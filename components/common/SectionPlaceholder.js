import { View } from "react-native";
import { createStyles, radius, spacing } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Stands where a section of a screen has nothing to show. */
export function SectionPlaceholder({ icon, message }) {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.poster,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
  },
  message: { flex: 1 },
}));
