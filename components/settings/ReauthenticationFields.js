import { useTranslation } from "react-i18next";
import { RequestErrorNotice } from "../auth/RequestErrorNotice";
import { FormField } from "../common/FormField";
import { Notice } from "../common/Notice";

/** deletion is the result of useAccountDeletion. */
export function ReauthenticationFields({ deletion }) {
  const { t } = useTranslation("settings");
  const { control, signInMethod, error } = deletion;
  const isWrongPassword = error?.code === "wrong-password";
  return (
    <>
      {signInMethod === "password" ? (
        <FormField
          control={control}
          name="password"
          label={t("deletion.password")}
          icon="lock-closed-outline"
          isPassword
          autoComplete="current-password"
          returnKeyType="done"
          error={isWrongPassword ? t("deletion.wrongPassword") : undefined}
        />
      ) : (
        <Notice icon={`logo-${signInMethod}`} message={t(`deletion.confirmWith.${signInMethod}`)} />
      )}
      <RequestErrorNotice error={isWrongPassword ? null : error} />
    </>
  );
}
