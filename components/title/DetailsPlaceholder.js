import { useTranslation } from "react-i18next";
import { radius } from "../../theme";
import { Notice } from "../common/Notice";
import { SectionError } from "../common/SectionError";
import { Skeleton } from "../common/Skeleton";

/** Replaces the plot and credits while only the title's summary is available. */
export function DetailsPlaceholder({ error, onRetry }) {
  const { t } = useTranslation("title");
  if (!error) {
    return <Skeleton height={96} borderRadius={radius.card} />;
  }

  if (error.code === "title-not-found") {
    return <Notice message={t("gone.notice")} />;
  }
  return <SectionError error={error} onRetry={onRetry} offlineMessage={t("detailsOffline")} />;
}
