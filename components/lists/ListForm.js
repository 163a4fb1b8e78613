import { LIST_VISIBILITIES, MAX_LIST_NAME_LENGTH } from "@backrow/domain/lists";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { FormField } from "../common/FormField";
import { OptionRow } from "../common/OptionRow";
import { VISIBILITY_STYLES } from "./listStyles";

const SYSTEM_LIST_VISIBILITIES = ["private", "public"];

/** The fields of listFieldsSchema. A system list has a fixed name and cannot be collaborative. */
export function ListForm({ control, isSystemList = false }) {
  const { t } = useTranslation("lists");
  const { field } = useController({ control, name: "visibility" });

  return (
    <>
      {!isSystemList && (
        <FormField
          control={control}
          name="name"
          label={t("form.name")}
          placeholder={t("form.namePlaceholder")}
          errorMessage={t("form.nameRequired")}
          maxLength={MAX_LIST_NAME_LENGTH}
          returnKeyType="done"
          hasCounter
        />
      )}
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={t("form.visibility")}
        style={styles.options}
      >
        {(isSystemList ? SYSTEM_LIST_VISIBILITIES : LIST_VISIBILITIES).map((visibility) => (
          <OptionRow
            key={visibility}
            {...VISIBILITY_STYLES[visibility]}
            label={t(`visibility.${visibility}.label`)}
            description={t(`visibility.${visibility}.description`)}
            isSelected={field.value === visibility}
            onPress={() => field.onChange(visibility)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
