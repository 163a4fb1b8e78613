import { useTranslation } from "react-i18next";
import { Button } from "../../components/common/Button";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { PlanComparison } from "../../components/pro/PlanComparison";
import { ProHero } from "../../components/pro/ProHero";
import { ProOffer } from "../../components/pro/ProOffer";
import { useAccount } from "../../hooks/useAccount";
import { formatProExpiry } from "../../utils/formatProExpiry";

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation("pro");
  const { user, isPro } = useAccount();
  const header = <Header hasBackButton title={t("name")} />;

  if (!isPro) {
    return <ProOffer header={header} />;
  }
  return (
    <Screen
      isScrollable
      header={header}
      footer={<Button label={t("common:done")} onPress={() => navigation.goBack()} />}
    >
      <ProHero
        icon="checkmark"
        title={t("paywall.activeTitle")}
        subtitle={formatProExpiry(user.proExpiresAt)}
      />
      <PlanComparison />
      <Text variant="small" color="textSecondary" align="center">
        {t("paywall.activeNote")}
      </Text>
    </Screen>
  );
}
