import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../hooks/useServices";
import { useSignInWithProviderMutation } from "../../store/authApi";
import { createStyles, spacing } from "../../theme";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { RequestErrorNotice } from "./RequestErrorNotice";

// Apple's guidelines allow only a black or a white button.
const PROVIDERS = [
  { method: "apple", icon: "logo-apple", variant: "inverse" },
  { method: "google", icon: "logo-google", variant: "secondary" },
];

export function ProviderButtons() {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { signInProviders } = useServices();
  const [signIn, { error, isLoading, originalArgs: requestedMethod }] =
    useSignInWithProviderMutation();
  const availableProviders = PROVIDERS.filter(({ method }) => signInProviders[method].isAvailable);

  return (
    <View style={styles.container}>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" color="textSecondary">
          {t("providers.divider")}
        </Text>
        <View style={styles.line} />
      </View>
      {isOnline && <RequestErrorNotice error={error} />}
      {availableProviders.map(({ method, icon, variant }) => (
        <Button
          key={method}
          icon={icon}
          variant={variant}
          label={t(`providers.${method}`)}
          isLoading={isLoading && requestedMethod === method}
          isDisabled={!isOnline}
          onPress={() => signIn(method)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.controlBorder },
}));
