import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { Header } from "../../components/common/Header";
import { OfflineBar } from "../../components/common/OfflineBar";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { SettingsRow } from "../../components/common/SettingsRow";
import { Text } from "../../components/common/Text";
import { ProStatusCard } from "../../components/pro/ProStatusCard";
import { AccountGroup } from "../../components/settings/AccountGroup";
import { HelpGroup } from "../../components/settings/HelpGroup";
import { NotificationsGroup } from "../../components/settings/NotificationsGroup";
import { PrivacyGroup } from "../../components/settings/PrivacyGroup";
import { ThemeGroup } from "../../components/settings/ThemeGroup";
import { ViewingGroup } from "../../components/settings/ViewingGroup";
import { VisibilityGroup } from "../../components/settings/VisibilityGroup";
import { ProviderCredits } from "../../components/title/ProviderCredits";
import { useAccount } from "../../hooks/useAccount";

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const { profile } = useAccount();
  return (
    <Screen
      isScrollable
      header={<Header hasBackButton title={t("title")} subtitle={`@${profile.username}`} />}
    >
      <OfflineBar message={t("offline")} />
      <ProStatusCard onPress={() => navigation.navigate("Paywall")} />
      <ViewingGroup />
      <ThemeGroup />
      <VisibilityGroup />
      <NotificationsGroup />
      <PrivacyGroup />
      <RowGroup title={t("data.title")}>
        <SettingsRow
          icon="download"
          color="success"
          label={t("data.import")}
          onPress={() => navigation.navigate("Import")}
        />
        <SettingsRow
          icon="share"
          label={t("data.export")}
          onPress={() => navigation.navigate("Export")}
        />
      </RowGroup>
      <HelpGroup />
      <ProviderCredits />
      <AccountGroup />
      <Text variant="small" color="textSecondary" align="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
