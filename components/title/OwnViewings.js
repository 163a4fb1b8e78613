import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { formatCalendarDate } from "../../utils/format";
import { RowGroup } from "../common/RowGroup";
import { Section } from "../common/Section";
import { SettingsRow } from "../common/SettingsRow";

const COLLAPSED_ENTRY_COUNT = 3;

function ViewingRow({ entry: { watchedAt, isDateExact }, isRewatch, onPress }) {
  const { t } = useTranslation("title");
  const kindText = t(isRewatch ? "viewings.rewatch" : "viewings.first");
  return (
    <SettingsRow
      icon={isRewatch ? "repeat" : "eye"}
      color="success"
      label={isDateExact ? formatCalendarDate(watchedAt) : t("viewings.undated")}
      description={isDateExact ? kindText : t("viewings.addDate")}
      onPress={onPress}
    />
  );
}

export function OwnViewings({ titleId, onAddEntry, onEditEntry }) {
  const { t } = useTranslation("title");
  const { entries } = useTitleStatus(titleId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <Section title={t("viewings.title")} actionLabel={t("viewings.add")} onAction={onAddEntry}>
      <RowGroup>
        {visibleEntries.map((entry, index) => (
          <ViewingRow
            key={entry.id}
            entry={entry}
            isRewatch={index < entries.length - 1}
            onPress={() => onEditEntry(entry)}
          />
        ))}
        {visibleEntries.length < entries.length && (
          <SettingsRow
            label={t("viewings.showAll", { count: entries.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
