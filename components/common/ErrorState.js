import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../translations/errorMessage";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry, style }) {
  const { t } = useTranslation();
  const sharedProps = { actionLabel: t("retry"), onAction: onRetry, style };
  if (error?.code === "offline") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("errorState.offlineTitle")}
        message={t("errorState.offlineMessage")}
        {...sharedProps}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title={t("errorState.title")}
      message={getErrorMessage(error)}
      {...sharedProps}
    />
  );
}
