import { displayNameSchema } from "@backrow/domain/users";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Field } from "../common/Field";
import { FormField } from "../common/FormField";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { AvatarColorPicker } from "../preferences/AvatarColorPicker";

/** photoUrl is the photo that the user may show in place of initials, or null. */
export function ProfileFields({ control, photoUrl }) {
  const { t } = useTranslation("profile");
  const previewProfile = useWatch({ control });
  const { field: colorField } = useController({ control, name: "avatarColor" });
  const { field: urlField } = useController({ control, name: "avatarUrl" });

  return (
    <>
      <Avatar user={previewProfile} size={104} hasRing style={styles.avatar} />
      <FormField
        control={control}
        name="displayName"
        icon="person-outline"
        label={t("edit.name")}
        errorMessage={t("edit.nameRequired")}
        maxLength={displayNameSchema.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        hasCounter
      />
      <Field label={t("edit.color")}>
        <Card>
          <AvatarColorPicker value={colorField.value} onChange={colorField.onChange} />
        </Card>
      </Field>
      {photoUrl && (
        <RowGroup>
          <SwitchRow
            icon="image"
            label={t("edit.photo")}
            description={t("edit.photoDescription")}
            value={urlField.value !== null}
            onValueChange={(isOn) => urlField.onChange(isOn ? photoUrl : null)}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: "center", marginVertical: spacing.sm },
});
