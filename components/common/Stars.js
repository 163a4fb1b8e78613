import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";

function getStarIcon(stars, starNumber) {
  if (stars >= starNumber) return "star";
  return stars >= starNumber - 0.5 ? "star-half" : "star-outline";
}

export function Stars({ stars, size = 14, style }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t("stars", { stars })}
      style={[styles.row, style]}
    >
      {[1, 2, 3, 4, 5].map((starNumber) => (
        <Icon key={starNumber} name={getStarIcon(stars, starNumber)} size={size} color="rating" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 1 },
});
