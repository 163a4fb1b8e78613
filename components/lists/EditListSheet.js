import { listFieldsSchema } from "@backrow/domain/lists";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { Sheet } from "../common/Sheet";
import { showErrorToast } from "../common/toast";
import { ListForm } from "./ListForm";

export function EditListSheet({ list, isVisible, onClose }) {
  const { t } = useTranslation("lists");
  const { updateList } = useLibraryActions();
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(listFieldsSchema),
    values: { name: list.name, visibility: list.visibility },
  });
  const visibility = useWatch({ control, name: "visibility" });
  const removedMemberCount = visibility === "collaborative" ? 0 : list.memberIds.length - 1;
  const removesActivity = list.visibility === "public" && visibility !== "public";
  const isSystemList = list.kind !== "custom";

  const submitForm = handleSubmit((fields) =>
    updateList({ listId: list.id, ...fields }).then(onClose, showErrorToast),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      // A dismissed choice must not look like the list's visibility when the sheet opens again.
      onClosed={() => resetField("visibility")}
      icon="create"
      title={t(isSystemList ? "form.visibility" : "menu.edit")}
      subtitle={isSystemList ? list.name : undefined}
      footer={
        removedMemberCount > 0 ? (
          <>
            <Notice
              status="warning"
              message={t("form.removesMembers", { count: removedMemberCount })}
            />
            <Button variant="danger" label={t("form.confirmMemberRemoval")} onPress={submitForm} />
          </>
        ) : (
          <>
            {removesActivity && <Notice status="info" message={t("form.removesActivity")} />}
            <Button label={t("common:save")} onPress={submitForm} />
          </>
        )
      }
    >
      <ListForm control={control} isSystemList={isSystemList} />
    </Sheet>
  );
}
