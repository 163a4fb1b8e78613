import { useTranslation } from "react-i18next";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { EmailField } from "./EmailField";
import { LegalLinks } from "./LegalLinks";
import { ProviderButtons } from "./ProviderButtons";
import { RequestErrorNotice } from "./RequestErrorNotice";

/** `request` is the state of the mutation that onSubmit starts. `children` follow the password. */
export function CredentialsForm({ form, request, submitLabel, onSubmit, passwordProps, children }) {
  const { t } = useTranslation("auth");
  const submitForm = form.handleSubmit((credentials) => onSubmit(credentials));
  return (
    <>
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        icon="lock-closed-outline"
        label={t("password.label")}
        isPassword
        returnKeyType="go"
        onSubmitEditing={submitForm}
        {...passwordProps}
      />
      {children}
      <RequestErrorNotice error={request.error} />
      <Button label={submitLabel} isLoading={request.isLoading} onPress={submitForm} />
      <ProviderButtons />
      <LegalLinks note={t("legal.agreement")} />
    </>
  );
}
