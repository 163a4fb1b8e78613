import { passwordResetSchema } from "@backrow/domain/credentials";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "../../components/auth/AuthLayout";
import { EmailField } from "../../components/auth/EmailField";
import { RequestErrorNotice } from "../../components/auth/RequestErrorNotice";
import { Button } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { Text } from "../../components/common/Text";
import { useSendPasswordResetMutation } from "../../store/authApi";

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation("auth");
  const [sendPasswordReset, request] = useSendPasswordResetMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: route.params.email },
  });
  const submitForm = handleSubmit(({ email }) => sendPasswordReset(email));

  return (
    <AuthLayout
      title={t("reset.title")}
      switchPrompt={t("reset.switchPrompt")}
      switchLabel={t("reset.switchAction")}
      onSwitch={() => navigation.goBack()}
    >
      <Text color="textSecondary">{t("reset.message")}</Text>
      <EmailField control={control} returnKeyType="send" onSubmitEditing={submitForm} />
      <RequestErrorNotice error={request.error} />
      {request.isSuccess && (
        <Notice
          status="success"
          icon="mail-unread"
          title={t("reset.sentTitle")}
          message={t("reset.sentMessage", { email: request.originalArgs })}
        />
      )}
      <Button
        label={t(request.isSuccess ? "reset.resubmit" : "reset.submit")}
        variant={request.isSuccess ? "secondary" : "primary"}
        isLoading={request.isLoading}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
