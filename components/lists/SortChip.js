import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { OptionRow } from "../common/OptionRow";
import { Sheet } from "../common/Sheet";

const SORT_ICONS = {
  position: "list",
  name: "text",
  year: "calendar",
  rating: "star",
  runtime: "time",
};

export function SortChip({ listKind, sort, onChange }) {
  const { t } = useTranslation("lists");
  const sheet = useDisclosure();

  function getLabel(option) {
    return t(listKind === "watched" && option === "position" ? "sort.recent" : `sort.${option}`);
  }

  function selectOption(option) {
    onChange(option);
    sheet.close();
  }

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={getLabel(sort)}
        accessibilityLabel={t("sort.label", { order: getLabel(sort) })}
        isSelected={sort !== "position"}
        onPress={sheet.open}
      />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        icon="swap-vertical"
        title={t("sort.title")}
      >
        <View accessibilityRole="radiogroup" style={styles.options}>
          {Object.entries(SORT_ICONS).map(([option, icon]) => (
            <OptionRow
              key={option}
              icon={icon}
              label={getLabel(option)}
              isSelected={option === sort}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
