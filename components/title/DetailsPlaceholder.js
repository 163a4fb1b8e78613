import { useTranslation } from "react-i18next";
import { radius } from "../../theme";
import { getErrorMessage } from "../../translations/errorMessage";
import { Notice } from "../common/Notice";
import { Skeleton } from "../common/Skeleton";
import { SectionPlaceholder } from "../friends/SectionPlaceholder";

/** Replaces the plot and credits while only the title's summary is available. */
export function DetailsPlaceholder({ error, onRetry }) {
  const { t } = useTranslation("title");
  if (!error) {
    return <Skeleton height={96} borderRadius={radius.card} />;
  }
  if (error.code === "offline") {
    return <SectionPlaceholder icon="cloud-offline-outline" message={t("detailsOffline")} />;
  }
  if (error.code === "title-not-found") {
    return <Notice message={t("gone.notice")} />;
  }
  return (
    <Notice
      status="error"
      message={getErrorMessage(error)}
      actionLabel={t("common:retry")}
      onAction={onRetry}
    />
  );
}
