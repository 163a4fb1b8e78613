import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { spacing, useTheme } from "../../theme";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Field } from "../common/Field";
import { FormField } from "../common/FormField";
import { Icon } from "../common/Icon";
import { AvatarColorPicker } from "../preferences/AvatarColorPicker";

function UsernameStatusIcon({ status }) {
  const { colors } = useTheme();
  if (status === "checking") return <ActivityIndicator color={colors.accent} />;
  if (status === "available") return <Icon name="checkmark-circle" color="success" />;
  if (status === "taken") return <Icon name="close-circle" color="danger" />;
  return null;
}

export function IdentityStep({ form, answers, usernameStatus, onSubmit }) {
  const { t } = useTranslation("onboarding");
  const isTaken = usernameStatus === "taken";
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        icon="person-outline"
        label={t("identity.displayName")}
        placeholder={t("identity.displayNamePlaceholder")}
        errorMessage={t("identity.displayNameError")}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("username")}
      />
      <FormField
        control={form.control}
        name="username"
        icon="at"
        label={t("identity.username")}
        placeholder={t("identity.usernamePlaceholder")}
        errorMessage={t("identity.usernameError")}
        error={isTaken && t("errors.username-taken")}
        hint={!isTaken && t(`identity.usernameHint.${usernameStatus}`)}
        trailing={<UsernameStatusIcon status={usernameStatus} />}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={onSubmit}
      />
      <Field label={t("avatarColor.label")}>
        <Card style={styles.avatarCard}>
          <Avatar user={answers} size={80} />
          <View style={styles.colors}>
            <AvatarColorPicker
              value={answers.avatarColor}
              onChange={(avatarColor) => form.setValue("avatarColor", avatarColor)}
            />
          </View>
        </Card>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  avatarCard: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  colors: { flex: 1 },
});
