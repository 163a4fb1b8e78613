import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { ActionSheet } from "../common/ActionSheet";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { IconButton } from "../common/IconButton";
import { showErrorToast } from "../common/toast";
import { EditListSheet } from "./EditListSheet";

/** The owner can edit or delete the list; a member can leave it. */
export function ListMenuButton({ list }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { deleteList, leaveList } = useLibraryActions();
  const menu = useDisclosure();
  const editSheet = useDisclosure();
  const confirmSheet = useDisclosure();
  const { closeThenRun, onClosed } = useDeferredAction(confirmSheet.close);
  const isOwner = list.ownerId === userId;
  const removal = isOwner
    ? { key: "delete", icon: "trash", removeList: deleteList }
    : { key: "leave", icon: "exit", removeList: leaveList };

  // Removing the list unmounts this component, so it runs after the sheet has closed.
  function removeList() {
    navigation.goBack();
    removal.removeList({ listId: list.id }).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("menu.open")}
        onPress={list.kind === "custom" ? menu.open : editSheet.open}
      />
      <ActionSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        icon="albums"
        title={list.name}
        actions={[
          isOwner && { icon: "create", label: t("menu.edit"), onPress: editSheet.open },
          // A collaborative list has its invite button beside its members.
          list.visibility !== "collaborative" && {
            icon: "person-add",
            label: t("members.inviteFriends"),
            description: t("menu.inviteHint"),
            onPress: editSheet.open,
          },
          {
            icon: removal.icon,
            label: t(`menu.${removal.key}`),
            isDestructive: true,
            onPress: confirmSheet.open,
          },
        ]}
      />
      <EditListSheet list={list} isVisible={editSheet.isVisible} onClose={editSheet.close} />
      <ConfirmSheet
        isVisible={confirmSheet.isVisible}
        onClose={confirmSheet.close}
        onClosed={onClosed}
        onConfirm={() => closeThenRun(removeList)}
        icon={removal.icon}
        title={t(`${removal.key}.title`)}
        subtitle={list.name}
        message={t(`${removal.key}.message`)}
        confirmLabel={t(`${removal.key}.confirm`)}
      />
    </>
  );
}
