import { STREAMING_SERVICES } from "@backrow/domain/streamingServices";
import { View } from "react-native";
import { SERVICE_COLORS, createStyles, radius, spacing } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { TileGrid } from "./TileGrid";

function ServiceTile({ service, isSelected }) {
  const styles = useStyles();
  const { background, text } = SERVICE_COLORS[service.id];
  return (
    <View style={[styles.tile, isSelected && { backgroundColor: background }]}>
      <View style={[styles.monogram, { backgroundColor: background }]}>
        {isSelected ? (
          <Icon name="checkmark-circle" size={26} color={text} />
        ) : (
          <Text weight="extraBold" color={text} allowFontScaling={false}>
            {service.name[0]}
          </Text>
        )}
      </View>
      <Text
        variant="bodyStrong"
        weight="bold"
        color={isSelected ? text : "text"}
        numberOfLines={service.name.split(" ").length}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {service.name}
      </Text>
    </View>
  );
}

export function ServicePicker({ value, onChange }) {
  return (
    <TileGrid
      options={STREAMING_SERVICES}
      value={value}
      onChange={onChange}
      renderTile={(service, isSelected) => (
        <ServiceTile service={service} isSelected={isSelected} />
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.poster,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  monogram: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
  },
  name: { flex: 1 },
}));
