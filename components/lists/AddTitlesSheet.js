import { useTranslation } from "react-i18next";
import { useListEditing } from "../../hooks/useListEditing";
import { useGetListTitleIdsQuery } from "../../store/listsApi";
import { TitlePickerSheet } from "../search/TitlePickerSheet";

/** Marks every title of the list, those on later pages or hidden by a filter included. */
export function AddTitlesSheet({ list, isVisible, onClose }) {
  const { t } = useTranslation("lists");
  const { data: titleIds } = useGetListTitleIdsQuery(list.id, { skip: !isVisible });
  const { addTitle, removeTitle } = useListEditing(list);
  return (
    <TitlePickerSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("detail.addTitles")}
      subtitle={list.name}
      selectedTitleIds={titleIds}
      onSelect={addTitle}
      onDeselect={removeTitle}
    />
  );
}
