import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { usePollInvite } from "../../hooks/usePollInvite";
import { spacing } from "../../theme";
import { ActionSheet } from "../common/ActionSheet";
import { Button } from "../common/Button";
import { showErrorToast } from "../common/toast";

export function PollInviteActions({ poll }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const { joinPoll, declinePoll, isResponding } = usePollInvite(poll);
  const sheet = useDisclosure();

  // Declining revokes access, so the screen closes first.
  function handleDecline() {
    declinePoll().catch(showErrorToast);
    navigation.goBack();
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t("detail.decline")}
        isDisabled={isResponding}
        onPress={sheet.open}
        style={styles.action}
      />
      <Button
        label={t("detail.join")}
        isLoading={isResponding}
        onPress={() => joinPoll().catch(showErrorToast)}
        style={styles.action}
      />
      <ActionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        icon="mail-open"
        title={t("detail.declineTitle")}
        actions={[
          {
            icon: "close-circle-outline",
            label: t("detail.declineConfirm"),
            description: t("detail.declineMessage"),
            isDestructive: true,
            onPress: handleDecline,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
});
