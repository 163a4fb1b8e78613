import { getCalendarDate } from "@backrow/domain/watchEntries";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { playHaptic } from "../../services/haptics";
import { ACTION_STYLES, spacing } from "../../theme";
import { Card } from "../common/Card";
import { showErrorToast, showToast } from "../common/toast";
import { AddToListSheet } from "../lists/AddToListSheet";
import { ActionButton } from "./ActionButton";

const { watchlist, favorite, watched } = ACTION_STYLES;

export function TitleActions({ title, onAddEntry, onEditEntry }) {
  const { t } = useTranslation("title");
  const listSheet = useDisclosure();
  const { listIds, isSaved, isFavorite, isWatched } = useTitleStatus(title.id);
  const { addWatchEntry, setSystemListItem } = useLibraryActions();
  const customListCount = listIds.length - Number(isSaved) - Number(isFavorite);

  function setIncluded(kind, isIncluded) {
    playHaptic("selection");
    setSystemListItem({ kind, title, isIncluded }).catch(showErrorToast);
  }

  function logToday() {
    const entry = { title, watchedAt: getCalendarDate(Date.now()), isDateExact: true };
    function offerDateChange() {
      playHaptic("success");
      showToast({
        icon: watched.icon,
        message: t("viewings.loggedToday"),
        actionLabel: t("viewings.changeDate"),
        onAction: () => onEditEntry(entry),
      });
    }
    addWatchEntry(entry).then(offerDateChange, showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <ActionButton
        icon={watchlist.icon}
        color={watchlist.color}
        label={t(isSaved ? "actions.saved" : "actions.save")}
        accessibilityHint={t("actions.saveHint")}
        isActive={isSaved}
        onPress={() => setIncluded("want", !isSaved)}
      />
      <ActionButton
        icon={favorite.icon}
        color={favorite.color}
        label={t("actions.favorite")}
        isActive={isFavorite}
        onPress={() => setIncluded("favorites", !isFavorite)}
      />
      <ActionButton
        icon={watched.icon}
        color={watched.color}
        label={t("actions.watched")}
        accessibilityLabel={t(isWatched ? "actions.watched" : "actions.markWatched")}
        accessibilityHint={isWatched ? t("actions.watchedHint") : undefined}
        isActive={isWatched}
        onPress={isWatched ? onAddEntry : logToday}
      />
      <ActionButton
        icon="albums"
        color="pro"
        label={
          customListCount > 0
            ? t("actions.listCount", { count: customListCount })
            : t("actions.addToList")
        }
        isActive={customListCount > 0}
        onPress={listSheet.open}
      />
      <AddToListSheet title={title} isVisible={listSheet.isVisible} onClose={listSheet.close} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: spacing.sm, paddingVertical: 14 },
});
