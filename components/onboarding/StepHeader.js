import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useSignOut } from "../../hooks/useSignOut";
import { createStyles, radius, spacing } from "../../theme";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { TextLink } from "../common/TextLink";

function BackButton({ onBack }) {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return <IconButton icon="chevron-back" label={t("back")} onPress={onBack} />;
}

export function StepHeader({ stepIndex, stepCount, onBack }) {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  const signOut = useSignOut();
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
        <TextLink label={t("auth:session.signOut")} onPress={signOut} />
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
