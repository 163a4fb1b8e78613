import { useTranslation } from "react-i18next";
import { EmptyState } from "../common/EmptyState";

export function NoMatches({ onClearFilter }) {
  const { t } = useTranslation("lists");
  return (
    <EmptyState
      icon="search"
      title={t("empty.filtered.title")}
      message={t("empty.filtered.message")}
      actionLabel={t("empty.filtered.action")}
      onAction={onClearFilter}
    />
  );
}
