import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/common/Button";
import { DiscardSheet } from "../../components/common/DiscardSheet";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { showErrorToast, showToast } from "../../components/common/toast";
import { DeleteReviewButton } from "../../components/reviews/DeleteReviewButton";
import { ReviewFields } from "../../components/reviews/ReviewFields";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useReviewForm } from "../../hooks/useReviewForm";
import { useTitleStatus } from "../../hooks/useTitleStatus";
import { playHaptic } from "../../services/haptics";

function ReviewEditor({ title, review, isWatched }) {
  const { t } = useTranslation("title");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { addWatchEntry, deleteReview, saveReview } = useLibraryActions();
  const { control, handleSubmit, formState } = useReviewForm({ review, isWatched });
  const { allowLeaving, sheetProps } = useDiscardGuard(formState.isDirty);

  function closeEditor(message) {
    playHaptic("success");
    showToast({ message });
    allowLeaving();
    navigation.goBack();
  }

  async function handleSave({ stars, text, hasSpoiler, shouldLog, watchedAt }) {
    if (shouldLog) {
      await addWatchEntry({ title, watchedAt });
    }
    await saveReview({ title, stars, text, hasSpoiler: hasSpoiler && text !== "" });
    closeEditor(t(isOnline ? "review.saved" : "review.savedOffline"));
  }

  async function handleDelete() {
    await deleteReview({ titleId: title.id });
    closeEditor(t("review.deleted"));
  }

  // With the keyboard open, the rating field may be scrolled out of view.
  function handleInvalid(errors) {
    if (errors.stars) {
      showToast({ status: "warning", message: t("review.ratingRequired") });
    }
  }

  return (
    <Screen
      hasGutter={false}
      header={
        <Header
          hasBackButton
          title={t(review ? "actions.editReview" : "actions.writeReview")}
          subtitle={t("review.visibility")}
          actions={
            review && <DeleteReviewButton onDelete={() => handleDelete().catch(showErrorToast)} />
          }
        />
      }
      footer={
        <Button
          label={t("review.save")}
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(handleSave, handleInvalid)().catch(showErrorToast)}
        />
      }
    >
      <ReviewFields control={control} title={title} isWatched={isWatched} />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}

export function ReviewEditorScreen({ route }) {
  const { title } = route.params;
  const { review, isWatched, isLoading } = useTitleStatus(title.id);

  // The form reads its default values once, so it mounts after the stored review has loaded.
  if (isLoading) {
    return (
      <Screen header={<Header hasBackButton />}>
        <SkeletonRows variant="card" count={2} />
      </Screen>
    );
  }
  return <ReviewEditor title={title} review={review} isWatched={isWatched} />;
}
