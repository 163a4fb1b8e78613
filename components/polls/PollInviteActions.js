import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { usePollInvite } from "../../hooks/usePollInvite";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { showErrorToast } from "../common/toast";

export function PollInviteActions({ poll }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const { joinPoll, declinePoll, isResponding } = usePollInvite(poll);
  const sheet = useDisclosure();
  const { closeThenRun, onClosed } = useDeferredAction(sheet.close);

  // Declining revokes access, so the screen closes first.
  function handleDecline() {
    declinePoll().catch(showErrorToast);
    navigation.goBack();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("detail.decline")}
          isDisabled={isResponding}
          onPress={sheet.open}
        />
        <Button
          label={t("detail.join")}
          isLoading={isResponding}
          onPress={() => joinPoll().catch(showErrorToast)}
        />
      </ButtonRow>
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onClosed={onClosed}
        onConfirm={() => closeThenRun(handleDecline)}
        icon="mail-open"
        title={t("detail.declineTitle")}
        message={t("detail.declineMessage")}
        confirmLabel={t("detail.declineConfirm")}
      />
    </>
  );
}
