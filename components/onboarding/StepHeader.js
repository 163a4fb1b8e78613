import { range } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";
import { useDispatch } from "react-redux";
import { signOutUser } from "../../store/session";
import { createStyles, radius, spacing } from "../../theme";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { TextLink } from "../common/TextLink";

/** Also handles Android's back button while it is mounted. */
function BackButton({ onBack }) {
  const { t } = useTranslation();
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
  return <IconButton icon="chevron-back" label={t("back")} onPress={onBack} />;
}

export function StepHeader({ stepIndex, stepCount, onBack }) {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  const dispatch = useDispatch();
  const stepNumber = stepIndex + 1;

  return (
    <View style={styles.header}>
      {stepIndex > 0 && <BackButton onBack={onBack} />}
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={t("progress", { stepNumber, stepCount })}
        style={styles.segments}
      >
        {range(stepCount).map((index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      {stepIndex === 0 ? (
        <TextLink label={t("auth:session.signOut")} onPress={() => dispatch(signOutUser())} />
      ) : (
        <Text aria-hidden variant="caption" color="textSecondary">
          {stepNumber}/{stepCount}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  segments: { flex: 1, flexDirection: "row", gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  reached: { backgroundColor: colors.accent },
}));
