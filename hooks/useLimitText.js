import { LIMITS } from "@backrow/domain/limits";
import { useTranslation } from "react-i18next";
import { useAccount } from "./useAccount";

/** Returns the `{ title, message }` that explain reaching the limit limitName. */
export function useLimitText(limitName) {
  const { t } = useTranslation("pro");
  const { isPro, limits } = useAccount();
  return {
    title: t(`limits.${limitName}.title`, { limit: limits[limitName] }),
    message: isPro
      ? t("limits.proMessage")
      : t(`limits.${limitName}.message`, { proLimit: LIMITS.pro[limitName] }),
  };
}
