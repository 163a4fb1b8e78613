import { useTranslation } from "react-i18next";
import { useQuota } from "../../hooks/useQuota";
import { getErrorMessage } from "../../translations/errorMessage";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { UpgradePrompt } from "../pro/UpgradePrompt";

/** Failures that the same prompt would repeat. */
const PROMPT_ERROR_CODES = ["ai-no-match", "ai-refused"];

export function AiFailure({ error, onRetry, onEditPrompt }) {
  const { t } = useTranslation("ai");
  const { remainingCount } = useQuota("aiRequests");

  if (error.code === "aiRequests-limit" && remainingCount === 0) {
    return <UpgradePrompt limitName="aiRequests" />;
  }
  if (PROMPT_ERROR_CODES.includes(error.code)) {
    return (
      <EmptyState
        icon="telescope-outline"
        title={t("noMatch.title")}
        message={getErrorMessage(error)}
        actionLabel={t("noMatch.action")}
        onAction={onEditPrompt}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
