import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/useIsOnline";
import { EmptyState } from "../common/EmptyState";

/** Says that a title does not exist only when every source has answered. */
export function NoResults({ query, providerStatus, onRetry }) {
  const { t } = useTranslation("search");
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState icon="albums-outline" title={t("offline.title")} message={t("offline.message")} />
    );
  }
  if (providerStatus === "incomplete") {
    return (
      <EmptyState
        icon="hourglass-outline"
        color="warning"
        title={t("incomplete.title")}
        message={t("incomplete.message")}
        actionLabel={t("common:retry")}
        onAction={onRetry}
      />
    );
  }
  return (
    <EmptyState icon="search" title={t("empty.title")} message={t("empty.message", { query })} />
  );
}
