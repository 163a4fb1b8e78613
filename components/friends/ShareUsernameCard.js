import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { shareLink } from "../../services/linkSharing";
import { FeatureCard } from "../common/FeatureCard";
import { Icon } from "../common/Icon";
import { showErrorToast } from "../common/toast";

export function ShareUsernameCard() {
  const { t } = useTranslation("friends");
  const { userId, profile } = useAccount();

  function shareProfile() {
    const message = t("find.shareMessage", { username: profile.username });
    shareLink(`users/${userId}`, message).catch(showErrorToast);
  }

  return (
    <FeatureCard
      accessibilityLabel={t("find.share")}
      icon="at"
      title={profile.username}
      subtitle={t("find.shareSubtitle")}
      trailing={<Icon name="share-outline" size={22} color="onFill" />}
      onPress={shareProfile}
    />
  );
}
