import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useQuota } from "../../hooks/useQuota";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { InboxButton } from "../inbox/InboxButton";
import { TonightButton } from "../polls/TonightButton";

export function DiscoverHeader() {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const { isPro } = useAccount();
  const { remainingCount } = useQuota("swipes");

  return (
    <Header
      title={t("title")}
      subtitle={isPro ? t("subtitle") : t("remainingSwipes", { count: remainingCount })}
      actions={
        <>
          <TonightButton />
          <IconButton
            icon="search"
            label={t("common:search")}
            onPress={() => navigation.navigate("Search")}
          />
          <InboxButton />
        </>
      }
    />
  );
}
