import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { AiConsentSheet } from "../../components/ai/AiConsentSheet";
import { AiQuotaMeter } from "../../components/ai/AiQuotaMeter";
import { MoodForm } from "../../components/ai/MoodForm";
import { RecentRequests } from "../../components/ai/RecentRequests";
import { FeatureCard } from "../../components/common/FeatureCard";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { UpgradePrompt } from "../../components/pro/UpgradePrompt";
import { useAccount } from "../../hooks/useAccount";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useQuota } from "../../hooks/useQuota";
import { useServices } from "../../hooks/useServices";

export function AskAiScreen({ navigation }) {
  const { t } = useTranslation("ai");
  const { createId } = useServices();
  const { user } = useAccount();
  const { remainingCount } = useQuota("aiRequests");
  const consentSheet = useDisclosure();
  const [pendingPrompt, setPendingPrompt] = useState(null);

  function sendPrompt(prompt) {
    navigation.navigate("AiPicks", { prompt, requestId: createId() });
  }

  function handleSubmit(prompt) {
    Keyboard.dismiss();
    if (!user.hasAiConsent) {
      setPendingPrompt(prompt);
      consentSheet.open();
    } else if (navigation.isFocused()) {
      // The focus check keeps a double tap from sending, and paying for, a second request.
      sendPrompt(prompt);
    }
  }

  function handleConsentClosed() {
    if (user.hasAiConsent) {
      sendPrompt(pendingPrompt);
    }
  }

  return (
    <Screen isScrollable header={<Header title={t("title")} subtitle={t("subtitle")} />}>
      {remainingCount > 0 ? (
        <>
          <FeatureCard
            gradient="violet"
            icon="sparkles"
            title={t("greeting.title")}
            subtitle={t("greeting.subtitle")}
          >
            <AiQuotaMeter />
          </FeatureCard>
          <MoodForm onSubmit={handleSubmit} />
        </>
      ) : (
        <UpgradePrompt limitName="aiRequests" />
      )}
      <RecentRequests
        onSelect={({ prompt, picks }) =>
          navigation.navigate("AiPicks", { prompt, storedPicks: picks })
        }
      />
      <AiConsentSheet
        isVisible={consentSheet.isVisible}
        onClose={consentSheet.close}
        onClosed={handleConsentClosed}
      />
    </Screen>
  );
}
