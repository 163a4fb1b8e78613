import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useLists } from "../../hooks/useLists";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { showErrorToast } from "../common/toast";
import { LIST_KIND_STYLES } from "../lists/listStyles";

export function VisibilityGroup() {
  const { t } = useTranslation("settings");
  const { updateList } = useLibraryActions();
  const systemLists = useLists().lists.filter(({ kind }) => kind !== "custom");
  const confirmSheet = useDisclosure();
  const [selectedList, setSelectedList] = useState(null);

  function setVisibility(list, visibility) {
    updateList({ listId: list.id, visibility }).catch(showErrorToast);
  }

  // Making a list private deletes its events and their comments, so it needs a confirmation.
  function handleToggle(list, isPublic) {
    if (isPublic) {
      setVisibility(list, "public");
    } else {
      setSelectedList(list);
      confirmSheet.open();
    }
  }

  function handleConfirm() {
    setVisibility(selectedList, "private");
    confirmSheet.close();
  }

  return (
    <>
      <RowGroup title={t("visibility.title")} footer={t("visibility.footer")}>
        {systemLists.map((list) => (
          <SwitchRow
            key={list.id}
            icon={LIST_KIND_STYLES[list.kind].icon}
            color={LIST_KIND_STYLES[list.kind].color}
            label={list.name}
            description={t(`visibility.${list.visibility}`)}
            value={list.visibility === "public"}
            onValueChange={(isPublic) => handleToggle(list, isPublic)}
          />
        ))}
      </RowGroup>
      <ConfirmSheet
        isVisible={confirmSheet.isVisible}
        onClose={confirmSheet.close}
        onConfirm={handleConfirm}
        icon="lock-closed"
        isDestructive={false}
        title={t("visibility.confirmTitle", { name: selectedList?.name })}
        message={t("visibility.confirmMessage")}
        confirmLabel={t("visibility.confirm")}
      />
    </>
  );
}
