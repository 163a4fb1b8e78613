import { UNDO_WINDOW_MS } from "@backrow/domain/mutations/schema";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { playHaptic } from "../../services/haptics";
import { undoMutation } from "../../store/outboxSlice";
import { formatCalendarDate } from "../../utils/format";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { showErrorToast, showToast } from "../common/toast";
import { WatchDateField } from "./WatchDateField";

function DraftSheet({ isVisible, onClose, draft, onChangeDraft }) {
  const { title, entry, watchedAt, error } = draft;
  const { t } = useTranslation("title");
  const dispatch = useDispatch();
  const { entries } = useTitleStatus(title.id);
  const { addWatchEntry, moveWatchEntry, deleteWatchEntry } = useLibraryActions();

  async function saveEntry() {
    if (entry?.isDateExact && entry.watchedAt === watchedAt) {
      onClose();
      return;
    }
    if (entries.some((other) => other.isDateExact && other.watchedAt === watchedAt)) {
      onChangeDraft({ ...draft, error: t("sync:errors.entry-exists") });
      return;
    }
    await (entry
      ? moveWatchEntry({ titleId: title.id, watchedAt: entry.watchedAt, newWatchedAt: watchedAt })
      : addWatchEntry({ title, watchedAt }));
    playHaptic("success");
    showToast({ message: t("viewings.logged", { date: formatCalendarDate(watchedAt) }) });
    onClose();
  }

  async function restoreEntry(deletionId) {
    // An undone deletion is never sent, so the entry keeps its feed event and the event's comments.
    const isUndone = await dispatch(undoMutation(deletionId));
    if (!isUndone) {
      await addWatchEntry(entry);
    }
  }

  async function deleteEntry() {
    const deletionId = await deleteWatchEntry({
      titleId: title.id,
      watchedAt: entry.watchedAt,
      isUndoable: true,
    });
    showToast({
      icon: "trash",
      message: t("viewings.deleted", { name: title.name }),
      actionLabel: t("common:undo"),
      onAction: () => restoreEntry(deletionId).catch(showErrorToast),
      durationMs: UNDO_WINDOW_MS,
    });
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon="eye"
      color="success"
      title={t(entry ? "viewings.edit" : "viewings.add")}
      subtitle={title.name}
      footer={
        <>
          <Button
            label={t(entry ? "viewings.confirmEdit" : "viewings.confirmAdd")}
            onPress={() => saveEntry().catch(showErrorToast)}
          />
          {entry && (
            <Button
              variant="secondary"
              icon="trash-outline"
              label={t("viewings.delete")}
              onPress={() => deleteEntry().catch(showErrorToast)}
            />
          )}
        </>
      }
    >
      <WatchDateField
        value={watchedAt}
        error={error}
        onChange={(date) => onChangeDraft({ title, entry, watchedAt: date })}
      />
    </Sheet>
  );
}

/** Logs a viewing, changes its date or deletes it. Takes the `sheetProps` of useViewingSheet. */
export function ViewingSheet(sheetProps) {
  return sheetProps.draft && <DraftSheet {...sheetProps} />;
}
