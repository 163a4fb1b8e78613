import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { createStyles, radius, spacing } from "../../theme";
import { IMPORT_SOURCE_STYLES } from "../../theme/import";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

export function SourceSheet({ source, isVisible, onClose, canChooseFile, onChooseFile }) {
  const { t } = useTranslation("import");
  const styles = useStyles();
  const { closeThenRun, onClosed } = useDeferredAction(onClose);

  return (
    <Sheet
      {...IMPORT_SOURCE_STYLES[source]}
      title={t(`sources.${source}.name`)}
      subtitle={t("sourceHint")}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      footer={
        <Button
          label={t("chooseFile")}
          icon="folder-open"
          isDisabled={!canChooseFile}
          onPress={() => closeThenRun(onChooseFile)}
        />
      }
    >
      {t(`sources.${source}.steps`, { returnObjects: true }).map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="caption" color="onFill">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.instruction}>{step}</Text>
        </View>
      ))}
      <Notice message={t(`sources.${source}.note`)} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  instruction: { flex: 1 },
}));
