import { listFieldsSchema } from "@backrow/domain/lists";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useListAllowance } from "../../hooks/useListAllowance";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { showErrorToast } from "../common/toast";
import { UpgradeSheet } from "../pro/UpgradeSheet";
import { ListForm } from "./ListForm";

/**
 * Shows the form for a new list, or the upgrade prompt at the list limit. `onCreated(listId)` runs
 * after the sheet has closed. A dismissed form keeps what was typed.
 */
export function CreateListSheet({ isVisible, onClose, onCreated }) {
  const { t } = useTranslation("lists");
  const { createList } = useLibraryActions();
  const { canCreateList } = useListAllowance();
  const [createdListId, setCreatedListId] = useState(null);
  const {
    control,
    formState: { isSubmitting },
    handleSubmit,
    reset,
  } = useForm({
    resolver: zodResolver(listFieldsSchema),
    defaultValues: { name: "", visibility: "private" },
  });
  // The list being created can be the one that reaches the limit.
  const isBlocked = !canCreateList && !isSubmitting && createdListId === null;

  async function submitForm(fields) {
    try {
      setCreatedListId(await createList(fields));
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function handleClosed() {
    if (createdListId) {
      reset();
      setCreatedListId(null);
      onCreated(createdListId);
    }
  }

  return (
    <>
      <Sheet
        isVisible={isVisible && !isBlocked}
        onClose={onClose}
        onClosed={handleClosed}
        icon="albums"
        title={t("newList")}
        footer={
          <Button
            label={t("form.create")}
            isLoading={isSubmitting || createdListId !== null}
            onPress={handleSubmit(submitForm)}
          />
        }
      >
        <ListForm control={control} />
      </Sheet>
      <UpgradeSheet limitName="customLists" isVisible={isVisible && isBlocked} onClose={onClose} />
    </>
  );
}
