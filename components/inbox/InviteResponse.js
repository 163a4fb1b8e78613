import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRespondToInviteMutation } from "../../store/invitesApi";
import { spacing } from "../../theme";
import { getNotificationRoute } from "../../utils/notifications";
import { Button } from "../common/Button";
import { Pill } from "../common/Pill";
import { showErrorToast } from "../common/toast";

/** The server's reply arrives before the trigger that updates the notification has run. */
function getInviteStatus(notification, { isSuccess, originalArgs }) {
  if (!isSuccess) return notification.status;
  return originalArgs.isAccepted ? "accepted" : "declined";
}

/** Accept and Decline for a pending invite, and the answer afterwards. */
export function InviteResponse({ notification, style }) {
  const { t } = useTranslation("inbox");
  const navigation = useNavigation();
  const [respondToInvite, response] = useRespondToInviteMutation();
  const { id: inviteId, subject } = notification;
  const status = getInviteStatus(notification, response);

  function openTarget() {
    const { name, params } = getNotificationRoute({ ...notification, status });
    navigation.navigate(name, params);
  }

  function renderAnswerButton(answer, variant) {
    const isAccepted = answer === "accept";
    const isChosen = response.originalArgs?.isAccepted === isAccepted;
    return (
      <Button
        label={t(`invite.${answer}`)}
        accessibilityLabel={t(`invite.${answer}Label`, { subject })}
        variant={variant}
        size="small"
        isLoading={response.isLoading && isChosen}
        isDisabled={response.isLoading && !isChosen}
        onPress={() => respondToInvite({ inviteId, isAccepted }).unwrap().catch(showErrorToast)}
        style={styles.answer}
      />
    );
  }

  return (
    <View style={[styles.row, style]}>
      {status === "pending" && renderAnswerButton("decline", "secondary")}
      {status === "pending" && renderAnswerButton("accept", "primary")}
      {status === "declined" && (
        <Pill icon="close" color="textSecondary" label={t("invite.declined")} />
      )}
      {status === "accepted" && (
        <>
          <Pill icon="checkmark" color="success" label={t("invite.accepted")} />
          <Button
            label={t("open")}
            accessibilityLabel={t("invite.openLabel", { subject })}
            variant="secondary"
            size="small"
            onPress={openTarget}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  answer: { flex: 1 },
});
