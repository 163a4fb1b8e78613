import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Text } from "../common/Text";
import { StarInput } from "./StarInput";

export function RatingField({ control }) {
  const { t } = useTranslation("title");
  const {
    field: { value: stars, onChange },
    fieldState: { error },
  } = useController({ control, name: "stars" });

  return (
    <View style={styles.field}>
      <StarInput value={stars} onChange={onChange} />
      {stars > 0 ? (
        <Text variant="bodyStrong" color="rating">
          {`${stars} · ${t(`review.verdicts.${Math.ceil(stars)}`)}`}
        </Text>
      ) : (
        <Text
          accessibilityRole={error ? "alert" : "text"}
          variant="bodyStrong"
          color={error ? "danger" : "textSecondary"}
        >
          {t("review.ratingHint")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", gap: spacing.xs },
});
