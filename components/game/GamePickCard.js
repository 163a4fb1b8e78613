import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { usePollInvite } from "../../hooks/usePollInvite";
import { usePickGameTitleMutation } from "../../store/pollsApi";
import { spacing } from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Pill } from "../common/Pill";
import { Poster } from "../common/Poster";
import { Text } from "../common/Text";
import { showErrorToast } from "../common/toast";
import { TitlePickerSheet } from "../search/TitlePickerSheet";
import { GamePosterArtwork } from "./GamePosterArtwork";

const POSTER_WIDTH = 52;

export function GamePickCard({ poll, entry, isDisabled }) {
  const { t } = useTranslation("game");
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { joinPoll, isResponding } = usePollInvite(poll);
  const [pickGameTitle, { isLoading }] = usePickGameTitleMutation();
  const isSaving = isResponding || isLoading;
  const isLocked = Boolean(entry) && entry.score !== null;

  async function pickTitle(title) {
    sheet.close();
    await joinPoll();
    await pickGameTitle({ pollId: poll.id, titleId: title.id }).unwrap();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.pick}>
        {entry ? (
          <Poster title={entry.title} width={POSTER_WIDTH} />
        ) : (
          <GamePosterArtwork kind="golden" width={POSTER_WIDTH} />
        )}
        <View style={styles.fill}>
          <View style={styles.heading}>
            <Text variant="overline" color="warning">
              {t("pick.title")}
            </Text>
            {isLocked && <Pill icon="lock-closed" color="success" label={t("pick.locked")} />}
          </View>
          <Text variant="section" numberOfLines={2}>
            {entry ? entry.title.name : t("pick.emptyTitle")}
          </Text>
          <Text variant="small" color="textSecondary">
            {entry ? formatTitleMeta(entry.title) : t("pick.emptyMessage")}
          </Text>
        </View>
      </View>
      {!entry && (
        <Button
          icon="search"
          label={t("pick.choose")}
          isLoading={isSaving}
          isDisabled={isDisabled}
          onPress={sheet.open}
        />
      )}
      {entry && !isLocked && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t("pick.change")}
            accessibilityLabel={t("pick.changeLabel")}
            isLoading={isSaving}
            isDisabled={isDisabled}
            onPress={sheet.open}
          />
          <Button
            icon="play"
            label={t(entry.attemptId ? "pick.resume" : "pick.play")}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate("Game", { pollId: poll.id })}
            style={styles.fill}
          />
        </View>
      )}
      <TitlePickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        selectedTitleIds={entry ? [entry.titleId] : []}
        onSelect={(title) => pickTitle(title).catch(showErrorToast)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  pick: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  actions: { flexDirection: "row", gap: spacing.sm },
  fill: { flex: 1 },
});
