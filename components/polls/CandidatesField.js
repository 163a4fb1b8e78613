import { MAX_CANDIDATE_COUNT, MIN_CANDIDATE_COUNT } from "@backrow/domain/polls";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Field } from "../common/Field";
import { SkeletonRows } from "../common/Skeleton";
import { showToast } from "../common/toast";
import { TitlePickerSheet } from "../search/TitlePickerSheet";
import { CandidateRow } from "./CandidateRow";
import { ListTitlePickerSheet } from "./ListTitlePickerSheet";
import { SuggestCard } from "./SuggestCard";

export function CandidatesField({ candidates, onChange, hasError, isSuggesting, onSuggest }) {
  const { t } = useTranslation("polls");
  const searchSheet = useDisclosure();
  const listSheet = useDisclosure();
  const titleIds = candidates.map(({ title }) => title.id);
  const hasSuggestions = candidates.some(({ reason }) => reason !== null);
  const isFull = candidates.length === MAX_CANDIDATE_COUNT;
  const countText = t("candidates.count", { count: candidates.length, max: MAX_CANDIDATE_COUNT });

  function toggleTitle(title) {
    if (titleIds.includes(title.id)) {
      onChange(candidates.filter((candidate) => candidate.title.id !== title.id));
    } else if (isFull) {
      showToast({ status: "info", message: t("candidates.full", { count: MAX_CANDIDATE_COUNT }) });
    } else {
      onChange([...candidates, { title, reason: null }]);
    }
  }

  function moveCandidateUp(index) {
    const reordered = [...candidates];
    reordered.splice(index - 1, 2, candidates[index], candidates[index - 1]);
    onChange(reordered);
  }

  return (
    <Field
      label={t("candidates.title")}
      hint={t("candidates.hint", { min: MIN_CANDIDATE_COUNT, max: MAX_CANDIDATE_COUNT })}
      error={hasError && t("candidates.error", { count: MIN_CANDIDATE_COUNT })}
    >
      <View style={styles.rows}>
        {(hasSuggestions || !isFull) && (
          <SuggestCard
            hasSuggestions={hasSuggestions}
            isLoading={isSuggesting}
            onPress={onSuggest}
          />
        )}
        {candidates.map((candidate, index) => (
          <CandidateRow
            key={candidate.title.id}
            candidate={candidate}
            canMoveUp={index > 0}
            onMoveUp={() => moveCandidateUp(index)}
            onRemove={() => toggleTitle(candidate.title)}
          />
        ))}
        {isSuggesting && !hasSuggestions && <SkeletonRows count={3} />}
        <ButtonRow>
          <Button
            variant="secondary"
            icon="search"
            label={t("candidates.search")}
            accessibilityLabel={t("candidates.searchLabel")}
            onPress={searchSheet.open}
          />
          <Button
            variant="secondary"
            icon="albums-outline"
            label={t("candidates.fromList")}
            onPress={listSheet.open}
          />
        </ButtonRow>
      </View>
      <TitlePickerSheet
        isVisible={searchSheet.isVisible}
        onClose={searchSheet.close}
        subtitle={countText}
        footer={<Button label={t("common:done")} onPress={searchSheet.close} />}
        onDeselect={toggleTitle}
        selectedTitleIds={titleIds}
        onSelect={toggleTitle}
      />
      <ListTitlePickerSheet
        isVisible={listSheet.isVisible}
        onClose={listSheet.close}
        subtitle={countText}
        footer={<Button label={t("common:done")} onPress={listSheet.close} />}
        selectedTitleIds={titleIds}
        onSelect={toggleTitle}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
