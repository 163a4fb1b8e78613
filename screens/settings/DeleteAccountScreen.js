import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/common/Button";
import { Header } from "../../components/common/Header";
import { Notice } from "../../components/common/Notice";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { SettingsRow } from "../../components/common/SettingsRow";
import { ReauthenticationFields } from "../../components/settings/ReauthenticationFields";
import { useAccount } from "../../hooks/useAccount";
import { useAccountDeletion } from "../../hooks/useAccountDeletion";

const EFFECTS = [
  { name: "library", icon: "albums", color: "danger" },
  { name: "social", icon: "chatbubbles", color: "danger" },
  { name: "shared", icon: "people", color: "textSecondary" },
];

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const { isPro } = useAccount();
  const deletion = useAccountDeletion();
  const { resetForm } = deletion;

  useEffect(() => navigation.addListener("beforeRemove", resetForm), [navigation, resetForm]);

  return (
    <Screen
      isScrollable
      header={
        <Header hasBackButton title={t("deletion.title")} subtitle={t("deletion.subtitle")} />
      }
      footer={
        <>
          <ReauthenticationFields deletion={deletion} />
          <Button
            variant="danger"
            icon="trash"
            label={t("deletion.confirm")}
            isLoading={deletion.isRunning}
            onPress={deletion.submitForm}
          />
        </>
      }
    >
      {isPro && <Notice status="warning" message={t("deletion.subscription")} />}
      <RowGroup>
        {EFFECTS.map(({ name, icon, color }) => (
          <SettingsRow
            key={name}
            icon={icon}
            color={color}
            label={t(`deletion.effects.${name}.label`)}
            description={t(`deletion.effects.${name}.description`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SettingsRow
          icon="share"
          label={t("deletion.export")}
          onPress={() => navigation.navigate("Export")}
        />
      </RowGroup>
    </Screen>
  );
}
