import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shareLink } from "../../services/linkSharing";
import { createStyles, spacing } from "../../theme";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { showErrorToast } from "../common/toast";

const BACKGROUND_FADE_OFFSETS = [20, 80];
const NAME_FADE_OFFSETS = [130, 180];

function useFadeInStyle(scrollOffset, fadeOffsets) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), fadeOffsets, [0, 1], "clamp"),
  }));
}

/** Floats over the backdrop, and gains a background and the name as the hero scrolls away. */
export function TitleTopBar({ title, scrollOffset }) {
  const { t } = useTranslation("title");
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useFadeInStyle(scrollOffset, BACKGROUND_FADE_OFFSETS);
  const nameStyle = useFadeInStyle(scrollOffset, NAME_FADE_OFFSETS);

  function shareTitle() {
    shareLink(`title/${title.id}`, t("shareMessage", { name: title.name })).catch(showErrorToast);
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <IconButton
        icon="chevron-back"
        label={t("common:back")}
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.name, nameStyle]}>
        <Text variant="section" numberOfLines={1}>
          {title.name}
        </Text>
      </Animated.View>
      <IconButton icon="share-outline" label={t("common:share")} onPress={shareTitle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  name: { flex: 1 },
}));
