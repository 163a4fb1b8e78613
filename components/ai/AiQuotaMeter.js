import { useTranslation } from "react-i18next";
import { useQuota } from "../../hooks/useQuota";
import { formatResetTime } from "../../utils/formatResetTime";
import { UsageMeter } from "../pro/UsageMeter";

/** The remaining AI requests, coloured for a FeatureCard. */
export function AiQuotaMeter() {
  const { t } = useTranslation("ai");
  const { remainingCount, limit, resetsAt } = useQuota("aiRequests");
  return (
    <UsageMeter
      count={remainingCount}
      limit={limit}
      label={t("remaining", { remainingCount, limit })}
      caption={formatResetTime(resetsAt)}
      color="onFill"
      textColor="onFill"
    />
  );
}
