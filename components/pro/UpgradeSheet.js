import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useLimitText } from "../../hooks/useLimitText";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { BENEFIT_ICONS } from "./benefitIcons";
import { LimitUsage } from "./LimitUsage";
import { PlanComparison } from "./PlanComparison";

/** limitName is a key of the limits table other than "ads". */
export function UpgradeSheet({ limitName, isVisible, onClose }) {
  const { t } = useTranslation("pro");
  const navigation = useNavigation();
  const { title, message } = useLimitText(limitName);
  const { closeThenRun, onClosed } = useDeferredAction(onClose);

  function handleUpgrade() {
    closeThenRun(() => navigation.navigate("Paywall"));
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      icon={BENEFIT_ICONS[limitName]}
      color="pro"
      title={title}
      footer={
        <>
          <Button variant="pro" icon="diamond" label={t("upgrade")} onPress={handleUpgrade} />
          <Button variant="ghost" label={t("notNow")} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      <LimitUsage limitName={limitName} />
      <PlanComparison highlightedLimitName={limitName} />
    </Sheet>
  );
}
