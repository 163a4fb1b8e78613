import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useLists } from "../../hooks/useLists";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { playHaptic } from "../../services/haptics";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { OptionRow } from "../common/OptionRow";
import { Sheet } from "../common/Sheet";
import { showErrorToast, showToast } from "../common/toast";
import { CreateListSheet } from "./CreateListSheet";
import { LIST_KIND_STYLES, VISIBILITY_STYLES } from "./listStyles";

function ListOptions({ title }) {
  const { t } = useTranslation("lists");
  const { lists } = useLists();
  const { listIds } = useTitleStatus(title.id);
  const { addListItem, removeListItem } = useLibraryActions();

  function toggleList(listId) {
    playHaptic("selection");
    const edit = listIds.includes(listId)
      ? removeListItem({ listId, titleId: title.id })
      : addListItem({ listId, title });
    edit.catch(showErrorToast);
  }

  function renderOption(list) {
    const { icon, color } =
      list.kind === "custom" ? VISIBILITY_STYLES[list.visibility] : LIST_KIND_STYLES[list.kind];
    return (
      <OptionRow
        key={list.id}
        role="checkbox"
        icon={icon}
        color={color}
        label={list.name}
        description={t(`visibility.${list.visibility}.label`)}
        isSelected={listIds.includes(list.id)}
        onPress={() => toggleList(list.id)}
      />
    );
  }

  return (
    <View style={styles.options}>
      {lists.filter(({ kind }) => kind !== "watched").map(renderOption)}
    </View>
  );
}

export function AddToListSheet({ title, isVisible, onClose }) {
  const { t } = useTranslation("lists");
  const { addListItem } = useLibraryActions();
  const createSheet = useDisclosure();
  const { closeThenRun, onClosed } = useDeferredAction(onClose);
  // Kept here because the owner can clear `title` when this sheet closes.
  const [newListTitle, setNewListTitle] = useState(null);

  function requestNewList() {
    setNewListTitle(title);
    closeThenRun(createSheet.open);
  }

  function addToNewList(listId) {
    const message = t("addedToNewList", { name: newListTitle.name });
    addListItem({ listId, title: newListTitle }).then(
      () => showToast({ status: "success", message }),
      showErrorToast,
    );
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onClosed={onClosed}
        icon="albums"
        title={t("addToList")}
        subtitle={title?.name}
        footer={
          <ButtonRow>
            <Button variant="secondary" icon="add" label={t("newList")} onPress={requestNewList} />
            <Button label={t("common:done")} onPress={onClose} />
          </ButtonRow>
        }
      >
        {title && <ListOptions title={title} />}
      </Sheet>
      {newListTitle && (
        <CreateListSheet
          isVisible={createSheet.isVisible}
          onClose={createSheet.close}
          onCreated={addToNewList}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
