import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { spacing } from "../../theme";
import { OfflineBar } from "../common/OfflineBar";
import { Screen } from "../common/Screen";
import { ThemedRefreshControl } from "../common/ThemedRefreshControl";
import { TitleHero } from "./TitleHero";
import { TitleTopBar } from "./TitleTopBar";

/** Scrolls the hero, the `summary` cards and the sections in children under a fixed top bar. */
export function TitleLayout({ title, summary, isRefreshing, onRefresh, children }) {
  const { t } = useTranslation("title");
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  return (
    <Screen hasGutter={false} hasTopInset={false}>
      <TitleTopBar title={title} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={
          <ThemedRefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={insets.top}
          />
        }
        contentContainerStyle={{ paddingBottom: bottomClearance + spacing.lg }}
      >
        <TitleHero title={title} />
        <View style={styles.sections}>
          <View style={styles.summary}>
            <OfflineBar message={t("offline")} />
            {summary}
          </View>
          {children}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, paddingHorizontal: spacing.gutter },
  summary: { gap: spacing.md },
});
