import { MIN_PASSWORD_LENGTH, signUpSchema } from "@backrow/domain/credentials";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "../../components/auth/AuthLayout";
import { CredentialsForm } from "../../components/auth/CredentialsForm";
import { useSignUpWithEmailMutation } from "../../store/authApi";

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation("auth");
  const [signUp, request] = useSignUpWithEmailMutation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params.email, password: "" },
  });

  return (
    <AuthLayout
      title={t("signUp.title")}
      switchPrompt={t("signUp.switchPrompt")}
      switchLabel={t("signUp.switchAction")}
      onSwitch={() => navigation.goBack()}
    >
      <CredentialsForm
        form={form}
        request={request}
        submitLabel={t("signUp.submit")}
        onSubmit={signUp}
        passwordProps={{
          autoComplete: "new-password",
          hint: t("password.lengthHint", { count: MIN_PASSWORD_LENGTH }),
          errorMessage: t("password.lengthError", { count: MIN_PASSWORD_LENGTH }),
        }}
      />
    </AuthLayout>
  );
}
