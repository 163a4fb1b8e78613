import { EMPTY_DECK_FILTER, deckFilterSchema } from "@backrow/domain/deckFilter";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { spacing } from "../../theme";
import { formatRuntime } from "../../utils/format";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { ChoiceField, GenresField, ServicesField, TypeField, YearRangeField } from "./FilterFields";

const MIN_RATINGS = [6, 7, 7.5, 8, 8.5];
const MAX_RUNTIMES_MINUTES = [30, 60, 90, 120, 150];
const LANGUAGES = [
  "English",
  "Spanish",
  "French",
  "German",
  "Italian",
  "Japanese",
  "Korean",
  "Chinese",
  "Hindi",
  "Portuguese",
  "Swedish",
  "Danish",
  "Turkish",
];

export function FilterSheet({ isVisible, onClose, filter, onApply, onUpgrade }) {
  const { t } = useTranslation("discover");
  const { control, handleSubmit, reset } = useForm({
    values: filter,
    resolver: zodResolver(deckFilterSchema),
  });

  const applyFilter = handleSubmit((newFilter) => {
    onApply(newFilter);
    onClose();
  });

  // Leaving for the upgrade sheet keeps the choices made so far.
  const { closeThenRun, onClosed } = useDeferredAction(applyFilter);

  function handleClosed() {
    reset(filter);
    onClosed();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={handleClosed}
      icon="options"
      title={t("filter.title")}
      subtitle={t("filter.subtitle")}
      footer={
        <View style={styles.footer}>
          <Button
            variant="secondary"
            label={t("filter.reset")}
            onPress={() => reset(EMPTY_DECK_FILTER)}
            style={styles.resetButton}
          />
          <Button label={t("filter.apply")} onPress={applyFilter} style={styles.applyButton} />
        </View>
      }
    >
      <TypeField control={control} />
      <ServicesField control={control} onUpgrade={() => closeThenRun(onUpgrade)} />
      <GenresField control={control} />
      <YearRangeField control={control} />
      <ChoiceField
        control={control}
        name="minRating"
        values={MIN_RATINGS}
        formatValue={(rating) => t("filter.minRating.value", { rating })}
      />
      <ChoiceField
        control={control}
        name="maxRuntimeMinutes"
        values={MAX_RUNTIMES_MINUTES}
        formatValue={formatRuntime}
      />
      <ChoiceField control={control} name="language" values={LANGUAGES} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: spacing.sm },
  resetButton: { flex: 1 },
  applyButton: { flex: 2 },
});
