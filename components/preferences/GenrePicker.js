import { GENRES } from "@backrow/domain/genres";
import { View } from "react-native";
import { GENRE_STYLES, createStyles, radius, spacing, withAlpha } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { TileGrid } from "./TileGrid";

const OPTIONS = GENRES.map((genre) => ({ id: genre, name: genre }));

function GenreTile({ genre, isSelected }) {
  const styles = useStyles();
  const { icon, color } = GENRE_STYLES[genre];
  return (
    <View
      style={[
        styles.tile,
        isSelected && { borderColor: color, backgroundColor: withAlpha(color, 0.2) },
      ]}
    >
      <Icon
        name={icon}
        size={68}
        color={withAlpha(color, isSelected ? 0.4 : 0.16)}
        style={styles.watermark}
      />
      <Icon name={isSelected ? "checkmark-circle" : `${icon}-outline`} size={22} color={color} />
      <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
        {genre}
      </Text>
    </View>
  );
}

export function GenrePicker({ value, onChange }) {
  return (
    <TileGrid
      options={OPTIONS}
      value={value}
      onChange={onChange}
      renderTile={({ id }, isSelected) => <GenreTile genre={id} isSelected={isSelected} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.poster,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  watermark: { position: "absolute", right: -8, top: -4, transform: [{ rotate: "14deg" }] },
}));
