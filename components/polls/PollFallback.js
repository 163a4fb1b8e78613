import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { radius } from "../../theme";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { Header } from "../common/Header";
import { Screen } from "../common/Screen";
import { Skeleton, SkeletonRows } from "../common/Skeleton";

/** Stands in for a poll that is loading, has failed to load, or is not the user's to see. */
export function PollFallback({ error, onRetry }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const isGone = error?.code === "permission-denied";

  return (
    <Screen isScrollable header={<Header hasBackButton title={t("title")} />}>
      {!error && (
        <>
          <Skeleton height={170} borderRadius={radius.card} />
          <SkeletonRows count={3} />
        </>
      )}
      {error && !isGone && <ErrorState error={error} onRetry={onRetry} />}
      {isGone && (
        <EmptyState
          icon="lock-closed-outline"
          title={t("detail.goneTitle")}
          message={t("detail.goneMessage")}
          actionLabel={t("detail.goneAction")}
          onAction={() => navigation.popTo("Polls")}
        />
      )}
    </Screen>
  );
}
