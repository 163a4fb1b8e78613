import { chunk } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { spacing } from "../../theme";
import { IMPORT_SOURCE_STYLES } from "../../theme/import";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { SectionHeader } from "../common/SectionHeader";
import { Text } from "../common/Text";
import { SourceSheet } from "./SourceSheet";

const COLUMN_COUNT = 3;
const SOURCES = Object.keys(IMPORT_SOURCE_STYLES);

export function SourceGrid({ canChooseFile, onChooseFile }) {
  const { t } = useTranslation("import");
  const sheet = useDisclosure();
  const [selectedSource, setSelectedSource] = useState(SOURCES[0]);

  function openSource(source) {
    setSelectedSource(source);
    sheet.open();
  }

  return (
    <View>
      <View style={styles.grid}>
        <SectionHeader title={t("sourcesTitle")} subtitle={t("sourcesSubtitle")} />
        {chunk(SOURCES, COLUMN_COUNT).map((rowSources) => (
          <View key={rowSources[0]} style={styles.row}>
            {rowSources.map((source) => (
              <Card
                key={source}
                accessibilityLabel={t(`sources.${source}.name`)}
                accessibilityHint={t("sourceHint")}
                onPress={() => openSource(source)}
                style={styles.tile}
              >
                <IconTile {...IMPORT_SOURCE_STYLES[source]} />
                <Text variant="small" weight="semiBold" numberOfLines={1} adjustsFontSizeToFit>
                  {t(`sources.${source}.name`)}
                </Text>
              </Card>
            ))}
          </View>
        ))}
      </View>
      <SourceSheet
        source={selectedSource}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        canChooseFile={canChooseFile}
        onChooseFile={onChooseFile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
