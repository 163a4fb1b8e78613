import { useTranslation } from "react-i18next";
import { useListAllowance } from "../../hooks/useListAllowance";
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

function ListUsage() {
  const { t } = useTranslation("pro");
  const { ownedCount, limit } = useListAllowance();
  return (
    <UsageMeter
      count={ownedCount}
      limit={limit}
      label={t("usage", { usedCount: ownedCount, limit })}
      caption={t("ownedListsOnly")}
    />
  );
}

export function LimitUsage({ limitName }) {
  switch (limitName) {
    case "platformFilter":
      return null;
    case "customLists":
      return <ListUsage />;
    default:
      return <QuotaUsage quotaName={limitName} />;
  }
}
