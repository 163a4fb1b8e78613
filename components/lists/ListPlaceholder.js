import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../theme";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { Header } from "../common/Header";
import { Screen } from "../common/Screen";
import { Skeleton, SkeletonGrid } from "../common/Skeleton";

function ListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="60%" height={28} />
      <Skeleton width="40%" height={24} borderRadius={radius.pill} />
      <Skeleton height={50} borderRadius={radius.control} />
      <SkeletonGrid count={6} />
    </View>
  );
}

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
    return error ? <ErrorState error={error} onRetry={onRetry} /> : <ListSkeleton />;
  }

  return <Screen header={<Header hasBackButton />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.sm },
});
