import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useSaveUserFields } from "../../hooks/useSaveUserFields";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";
import { SwitchRow } from "../common/SwitchRow";

export function PrivacyGroup() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const { user } = useAccount();
  const { saveUserFields } = useSaveUserFields();
  return (
    <RowGroup title={t("privacy.title")}>
      <SwitchRow
        icon="sparkles"
        color="pro"
        label={t("privacy.aiConsent")}
        description={t("privacy.aiConsentHint")}
        value={user.hasAiConsent}
        onValueChange={(hasAiConsent) => saveUserFields({ hasAiConsent })}
      />
      <SettingsRow
        icon="ban"
        color="textSecondary"
        label={t("privacy.blockedUsers")}
        onPress={() => navigation.navigate("BlockedUsers")}
      />
    </RowGroup>
  );
}
