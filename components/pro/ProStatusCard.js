import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { formatProExpiry } from "../../utils/formatProExpiry";
import { FeatureCard } from "../common/FeatureCard";

export function ProStatusCard({ onPress }) {
  const { t } = useTranslation("pro");
  const { user, isPro } = useAccount();
  const title = t(isPro ? "name" : "upgrade");
  const subtitle = isPro ? formatProExpiry(user.proExpiresAt) : t("summary");
  return (
    <FeatureCard
      gradient="proFill"
      icon="diamond"
      title={title}
      subtitle={subtitle}
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={onPress}
    />
  );
}
