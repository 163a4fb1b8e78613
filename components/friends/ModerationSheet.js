import { useTranslation } from "react-i18next";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useBlockUserMutation } from "../../store/moderationApi";
import { ActionSheet } from "../common/ActionSheet";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { showErrorToast, showToast } from "../common/toast";
import { ReportSheet } from "./ReportSheet";

function BlockSheet({ user, isVisible, onClose }) {
  const { t } = useTranslation("friends");
  const [blockUser] = useBlockUserMutation();
  const { closeThenRun, onClosed } = useDeferredAction(onClose);
  const name = user.displayName;

  function handleBlock() {
    const showConfirmation = () => showToast({ message: t("block.done", { name }) });
    blockUser(user.id).unwrap().then(showConfirmation, showErrorToast);
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      // The block hides the content that renders this sheet, so the sheet closes first.
      onConfirm={() => closeThenRun(handleBlock)}
      icon="ban"
      title={t("block.confirmTitle", { name })}
      message={t("block.confirmMessage")}
      confirmLabel={t("block.confirm")}
    />
  );
}

/** Offers to report target and to block user, its author. extraActions come first. */
export function ModerationSheet({ user, target, extraActions = [], isVisible, onClose }) {
  const { t } = useTranslation("friends");
  const reportSheet = useDisclosure();
  const blockSheet = useDisclosure();
  const isBlocked = useBlockedIds().includes(user.id);

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        icon="shield-checkmark"
        title={user.displayName}
        subtitle={t("handle", { username: user.username })}
        actions={[
          ...extraActions,
          { label: t(`report.titles.${target.type}`), icon: "flag", onPress: reportSheet.open },
          !isBlocked && {
            label: t("block.action", { name: user.displayName }),
            icon: "ban",
            isDestructive: true,
            onPress: blockSheet.open,
          },
        ]}
      />
      <ReportSheet target={target} isVisible={reportSheet.isVisible} onClose={reportSheet.close} />
      <BlockSheet user={user} isVisible={blockSheet.isVisible} onClose={blockSheet.close} />
    </>
  );
}
