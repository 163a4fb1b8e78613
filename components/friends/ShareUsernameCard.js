import { createURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { FeatureCard } from "../common/FeatureCard";
import { Icon } from "../common/Icon";
import { showErrorToast } from "../common/toast";

export function ShareUsernameCard() {
  const { t } = useTranslation("friends");
  const { userId, profile } = useAccount();

  function shareProfile() {
    const url = createURL(`users/${userId}`);
    Share.share({ message: t("find.shareMessage", { username: profile.username, url }) }).catch(
      showErrorToast,
    );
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
