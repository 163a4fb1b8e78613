import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomClearanceContext, useBottomClearance } from "../../hooks/useBottomClearance";
import { createStyles, spacing } from "../../theme";
import { FormScrollView } from "./FormScrollView";
import { ThemedRefreshControl } from "./ThemedRefreshControl";

export function Screen({
  header,
  footer,
  children,
  isScrollable = false,
  hasGutter = true,
  hasTopInset = true,
  onRefresh,
  isRefreshing = false,
  contentStyle,
  style,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const contentClearance = footer ? 0 : bottomClearance;

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    // The keyboard covers the home bar, so the footer's clearance may slide under it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomClearance : 0}
      style={[styles.screen, hasTopInset && { paddingTop: insets.top }, style]}
    >
      {header}
      <BottomClearanceContext value={contentClearance}>
        {isScrollable ? (
          <FormScrollView
            showsVerticalScrollIndicator={false}
            refreshControl={
              onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
            contentContainerStyle={[
              styles.scrollContent,
              hasGutter && styles.gutter,
              { paddingBottom: contentClearance + spacing.lg },
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, hasGutter && styles.gutter, contentStyle]}>{children}</View>
        )}
      </BottomClearanceContext>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomClearance + spacing.md }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  gutter: { paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
