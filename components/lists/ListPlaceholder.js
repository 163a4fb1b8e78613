import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { Header } from "../common/Header";
import { Screen } from "../common/Screen";
import { SkeletonGrid } from "../common/Skeleton";

/** List Detail without a list. The rules deny a private list and a deleted one alike. */
export function ListPlaceholder({ error, onRetry }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();

  function renderContent() {
    if (error?.code === "permission-denied") {
      return (
        <EmptyState
          icon="lock-closed"
          title={t("noAccess.title")}
          message={t("noAccess.message")}
          actionLabel={t("noAccess.action")}
          onAction={() => navigation.popTo("Tabs", { screen: "Lists" })}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={onRetry} /> : <SkeletonGrid />;
  }

  return <Screen header={<Header hasBackButton />}>{renderContent()}</Screen>;
}
