import { useTranslation } from "react-i18next";
import { useQuota } from "../../hooks/useQuota";
import { formatResetTime } from "../../utils/formatResetTime";
import { UsageMeter } from "./UsageMeter";

function QuotaUsage({ quotaName }) {
  const { t } = useTranslation("pro");
  const { usedCount, limit, resetsAt } = useQuota(quotaName);
  return (
    <UsageMeter
      count={usedCount}
      limit={limit}
      label={t("usage", { usedCount, limit })}
      caption={formatResetTime(resetsAt)}
    />
  );
}

export function LimitUsage({ limitName }) {
  switch (limitName) {
    case "platformFilter":
    case "customLists":
      return null;
    default:
      return <QuotaUsage quotaName={limitName} />;
  }
}
