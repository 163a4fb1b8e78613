import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import { copyLink, shareLink } from "../../services/linkSharing";
import { ActionSheet } from "../common/ActionSheet";
import { IconButton } from "../common/IconButton";
import { showErrorToast, showToast } from "../common/toast";

export function ShareListButton({ list }) {
  const { t } = useTranslation("lists");
  const sheet = useDisclosure();
  const path = `lists/${list.id}`;

  function handleShare() {
    shareLink(path, t("share.message", { name: list.name })).catch(showErrorToast);
  }

  function handleCopy() {
    copyLink(path).then(
      () => showToast({ status: "success", message: t("share.copied") }),
      showErrorToast,
    );
  }

  return (
    <>
      <IconButton icon="share-outline" label={t("menu.share")} onPress={sheet.open} />
      <ActionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        icon="share-social"
        title={t("menu.share")}
        subtitle={t(`share.${list.visibility}`)}
        actions={[
          { icon: "paper-plane", label: t("share.send"), onPress: handleShare },
          { icon: "link", label: t("menu.copyLink"), onPress: handleCopy },
        ]}
      />
    </>
  );
}
