import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useClosePollMutation } from "../../store/pollsApi";
import { Button } from "../common/Button";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { showErrorToast } from "../common/toast";

/** Asks for confirmation only while somebody has yet to vote or play. */
export function ClosePollButton({ pollId, pendingCount }) {
  const { t } = useTranslation("polls");
  const [closePoll, { isLoading }] = useClosePollMutation();
  const sheet = useDisclosure();
  // The result replaces this component, so the request waits for the sheet's exit.
  const { closeThenRun, onClosed } = useDeferredAction(sheet.close);
  const isComplete = pendingCount === 0;

  function requestClose() {
    closePoll({ pollId }).unwrap().catch(showErrorToast);
  }

  return (
    <>
      <Button
        variant={isComplete ? "primary" : "secondary"}
        icon={isComplete ? "trophy" : "flag-outline"}
        label={t(isComplete ? "detail.reveal" : "detail.close")}
        isLoading={isLoading}
        onPress={isComplete ? requestClose : sheet.open}
      />
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onConfirm={() => closeThenRun(requestClose)}
        onClosed={onClosed}
        isDestructive={false}
        icon="flag"
        title={t("detail.closeTitle")}
        message={t("detail.closeMessage", { count: pendingCount })}
        confirmLabel={t("detail.closeConfirm")}
        cancelLabel={t("detail.closeCancel")}
      />
    </>
  );
}
