import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatSuggestionReason } from "../../utils/pollText";
import { IconButton } from "../common/IconButton";
import { TitleRow } from "../common/TitleRow";

export function CandidateRow({ candidate: { title, reason }, canMoveUp, onMoveUp, onRemove }) {
  const { t } = useTranslation("polls");
  return (
    <TitleRow
      title={title}
      subtitle={reason && formatSuggestionReason(title, reason)}
      trailing={
        <View style={styles.actions}>
          {canMoveUp && (
            <IconButton
              variant="plain"
              icon="arrow-up"
              label={t("candidates.moveUp", { name: title.name })}
              onPress={onMoveUp}
            />
          )}
          <IconButton
            variant="plain"
            icon="close"
            label={t("candidates.remove", { name: title.name })}
            onPress={onRemove}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, margin: -spacing.xs },
});
