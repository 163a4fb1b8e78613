import { signInSchema } from "@backrow/domain/credentials";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AuthLayout } from "../../components/auth/AuthLayout";
import { CredentialsForm } from "../../components/auth/CredentialsForm";
import { TextLink } from "../../components/common/TextLink";
import { useSignInWithEmailMutation } from "../../store/authApi";

export function SignInScreen({ navigation }) {
  const { t } = useTranslation("auth");
  const [signIn, request] = useSignInWithEmailMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });

  function navigateWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues("email") });
  }

  return (
    <AuthLayout
      title={t("signIn.title")}
      switchPrompt={t("signIn.switchPrompt")}
      switchLabel={t("signIn.switchAction")}
      onSwitch={() => navigateWithEmail("SignUp")}
    >
      <CredentialsForm
        form={form}
        request={request}
        submitLabel={t("signIn.submit")}
        onSubmit={signIn}
        passwordProps={{
          autoComplete: "current-password",
          errorMessage: t("password.requiredError"),
        }}
      >
        <TextLink
          label={t("signIn.forgotPassword")}
          onPress={() => navigateWithEmail("ResetPassword")}
          style={styles.resetLink}
        />
      </CredentialsForm>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: "flex-end" },
});
