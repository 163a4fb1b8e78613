import { useTranslation } from "react-i18next";
import { FormField } from "../common/FormField";

export function EmailField(formFieldProps) {
  const { t } = useTranslation("auth");
  return (
    <FormField
      name="email"
      icon="mail-outline"
      label={t("email.label")}
      placeholder={t("email.placeholder")}
      errorMessage={t("email.error")}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...formFieldProps}
    />
  );
}
