import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View, useWindowDimensions } from "react-native";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { spacing, useTheme } from "../../theme";
import { getErrorMessage } from "../../translations/errorMessage";
import { ErrorState } from "./ErrorState";
import { Notice } from "./Notice";
import { SkeletonGrid, SkeletonRows } from "./Skeleton";
import { ThemedRefreshControl } from "./ThemedRefreshControl";

/** The fraction of the window's height in which a list without a header centers its message. */
const MESSAGE_HEIGHT_RATIO = 0.625;

/** A FlashList with the gutter, gaps, bottom clearance and states that every list shares. */
export function VirtualList({
  data = [],
  renderItem,
  isLoading = false,
  error,
  onRetry,
  skeleton,
  emptyState,
  header,
  footer,
  isLoadingMore = false,
  onRefresh,
  isRefreshing = false,
  numColumns = 1,
  gap = spacing.md,
  ...flashListProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const { height: windowHeight } = useWindowDimensions();
  // FlashList has no gap, so each cell carries half of it on either side.
  const cellStyle = { paddingHorizontal: gap / 2, paddingBottom: gap };

  function renderPlaceholder() {
    if (isLoading) return skeleton ?? (numColumns > 1 ? <SkeletonGrid /> : <SkeletonRows />);
    return (
      <View style={!header && { minHeight: windowHeight * MESSAGE_HEIGHT_RATIO }}>
        {error ? <ErrorState error={error} onRetry={onRetry} /> : emptyState}
      </View>
    );
  }

  function renderFooter() {
    if (isLoadingMore) {
      return <ActivityIndicator accessibilityLabel={t("loading")} color={colors.accent} />;
    }
    if (error && data.length > 0) {
      return (
        <Notice
          status="error"
          message={getErrorMessage(error)}
          actionLabel={onRetry && t("retry")}
          onAction={onRetry}
        />
      );
    }
    return footer;
  }

  return (
    <FlashList
      data={data}
      numColumns={numColumns}
      renderItem={(info) => <View style={cellStyle}>{renderItem(info)}</View>}
      ListHeaderComponent={header ? <View style={cellStyle}>{header}</View> : null}
      ListEmptyComponent={<View style={cellStyle}>{renderPlaceholder()}</View>}
      ListFooterComponent={<View style={cellStyle}>{renderFooter()}</View>}
      refreshControl={
        onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      // The default anchors the first visible row, which hides rows that arrive at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={0.6}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter - gap / 2,
        paddingBottom: bottomClearance,
      }}
      {...flashListProps}
    />
  );
}
