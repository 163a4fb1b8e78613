import { View } from "react-native";
import { createStyles, radius, spacing } from "../../theme";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { TAB_LIST_ROLE } from "./tabListRole";
import { Text } from "./Text";

export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View accessibilityRole={TAB_LIST_ROLE} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onFill" : "textSecondary";
        return (
          <PressableScale
            key={option.label}
            accessibilityRole="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={15} color={color} />}
            <Text
              variant="small"
              weight="semiBold"
              color={color}
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radius.poster,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  segment: {
    flex: 1,
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
