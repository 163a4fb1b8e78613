import { getCalendarDate } from "@backrow/domain/watchEntries";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { playHaptic } from "../../services/haptics";
import { Button } from "../common/Button";
import { showErrorToast, showToast } from "../common/toast";

/** A viewing from before the poll closed does not count, so a rewatch can be logged too. */
export function LogWinnerButton({ title, closedAt }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const { entries, review, isLoading } = useTitleStatus(title.id);
  const { addWatchEntry } = useLibraryActions();
  const isLogged = entries.some(
    (entry) => entry.isDateExact && entry.watchedAt >= getCalendarDate(closedAt),
  );

  async function logWinner() {
    await addWatchEntry({ title, watchedAt: getCalendarDate(Date.now()) });
    playHaptic("success");
    showToast({ message: t("winner.loggedToast", { name: title.name }) });
  }

  return isLogged ? (
    <Button
      variant="secondary"
      icon="checkmark-circle"
      label={t(review ? "winner.editReview" : "winner.review")}
      onPress={() => navigation.navigate("ReviewEditor", { title })}
    />
  ) : (
    <Button
      icon="eye"
      label={t("winner.log")}
      isDisabled={isLoading}
      onPress={() => logWinner().catch(showErrorToast)}
    />
  );
}
