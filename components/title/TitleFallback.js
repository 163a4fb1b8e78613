import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { POSTER_ASPECT_RATIO, radius, spacing } from "../../theme";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { Header } from "../common/Header";
import { Screen } from "../common/Screen";
import { Skeleton } from "../common/Skeleton";
import { HERO_POSTER_WIDTH } from "./TitleHero";

const CARD_HEIGHTS = [98, 62, 104];

function TitleSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible accessibilityLabel={t("loading")} aria-busy style={styles.skeleton}>
      <View style={styles.hero}>
        <Skeleton
          width={HERO_POSTER_WIDTH}
          height={HERO_POSTER_WIDTH / POSTER_ASPECT_RATIO}
          borderRadius={radius.poster}
        />
        <View style={styles.lines}>
          <Skeleton width="85%" height={26} />
          <Skeleton width="55%" height={14} />
          <Skeleton width="70%" height={24} borderRadius={radius.pill} />
        </View>
      </View>
      {CARD_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} borderRadius={radius.card} />
      ))}
    </View>
  );
}

/** Title Detail while the device holds nothing about the title. */
export function TitleFallback({ isLoading, error, onRetry }) {
  const { t } = useTranslation("title");
  const navigation = useNavigation();

  function renderContent() {
    if (isLoading) return <TitleSkeleton />;
    if (error.code !== "title-not-found") return <ErrorState error={error} onRetry={onRetry} />;
    return (
      <EmptyState
        icon="film-outline"
        title={t("gone.title")}
        message={t("gone.message")}
        actionLabel={t("gone.action")}
        onAction={() => navigation.replace("Search")}
      />
    );
  }

  return (
    <Screen isScrollable header={<Header hasBackButton />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: 68 },
  hero: { flexDirection: "row", alignItems: "flex-end", gap: 14, marginBottom: spacing.xs },
  lines: { flex: 1, gap: 10 },
});
