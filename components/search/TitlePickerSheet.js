import { useTranslation } from "react-i18next";
import { playHaptic } from "../../services/haptics";
import { Sheet } from "../common/Sheet";
import { TitleSearch } from "./TitleSearch";

/**
 * Stays open after `onSelect(title)`, so that several titles can be picked. A press on one of
 * selectedTitleIds calls the optional `onDeselect(title)`. Remaining props go to Sheet.
 */
export function TitlePickerSheet({
  onSelect,
  onDeselect,
  selectedTitleIds = [],
  initialQuery,
  ...sheetProps
}) {
  const { t } = useTranslation("search");

  function handlePressTitle(title) {
    const onChange = selectedTitleIds.includes(title.id) ? onDeselect : onSelect;
    if (onChange) {
      playHaptic("selection");
      onChange(title);
    }
  }

  return (
    <Sheet
      title={t("picker.title")}
      icon="film"
      isFullHeight
      isScrollable={false}
      hasGutter={false}
      {...sheetProps}
    >
      <TitleSearch
        initialQuery={initialQuery}
        selectedTitleIds={selectedTitleIds}
        onPressTitle={handlePressTitle}
      />
    </Sheet>
  );
}
