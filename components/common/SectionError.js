import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../translations/errorMessage";
import { Notice } from "./Notice";
import { SectionPlaceholder } from "./SectionPlaceholder";

/** Replaces a section that failed to load. With offlineMessage, being offline offers no retry. */
export function SectionError({ error, onRetry, title, offlineMessage }) {
  const { t } = useTranslation();
  const isOffline = error.code === "offline";

  if (isOffline && offlineMessage) {
    return <SectionPlaceholder icon="cloud-offline-outline" message={offlineMessage} />;
  }
  return (
    <Notice
      status={isOffline ? "warning" : "error"}
      title={title}
      message={getErrorMessage(error)}
      actionLabel={t("retry")}
      onAction={onRetry}
    />
  );
}
