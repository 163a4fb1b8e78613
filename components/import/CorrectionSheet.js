import { compact, uniqBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { formatTitleMeta } from "../../utils/format";
import { Button } from "../common/Button";
import { OptionRow } from "../common/OptionRow";
import { Poster } from "../common/Poster";
import { Sheet } from "../common/Sheet";
import { TitlePickerSheet } from "../search/TitlePickerSheet";
import { formatSourceName } from "./groupText";

/** Lets the user choose a group's title. `onCorrect(title)` receives null to leave the group out. */
export function CorrectionSheet({
  group,
  correctedTitle = group.title,
  isVisible,
  onClose,
  onCorrect,
}) {
  const { t } = useTranslation("import");
  const picker = useDisclosure();
  const { closeThenRun, onClosed } = useDeferredAction(onClose);
  const titles = uniqBy(
    compact([group.title, ...group.alternatives, correctedTitle]),
    ({ id }) => id,
  );

  function selectTitle(title) {
    onCorrect(title);
    onClose();
    picker.close();
  }

  return (
    <>
      <Sheet
        icon="swap-horizontal"
        title={t("correction.title")}
        subtitle={t("group.sourceName", { name: formatSourceName(t, group) })}
        isVisible={isVisible}
        onClose={onClose}
        onClosed={onClosed}
        footer={
          <Button
            label={t("correction.search")}
            icon="search"
            onPress={() => closeThenRun(picker.open)}
          />
        }
      >
        {titles.map((title) => (
          <OptionRow
            key={title.id}
            leading={<Poster title={title} width={44} />}
            label={title.name}
            accessibilityLabel={t("group.nameWithYear", { name: title.name, year: title.year })}
            description={formatTitleMeta(title)}
            isSelected={title.id === correctedTitle?.id}
            onPress={() => selectTitle(title)}
          />
        ))}
        <OptionRow
          icon="remove-circle"
          color="textSecondary"
          label={t("correction.leaveOut")}
          isSelected={correctedTitle === null && group.status !== "waiting"}
          onPress={() => selectTitle(null)}
        />
      </Sheet>
      <TitlePickerSheet
        key={group.id}
        initialQuery={group.name}
        isVisible={picker.isVisible}
        onClose={picker.close}
        onSelect={selectTitle}
      />
    </>
  );
}
