import { getCommentTargetId } from "@backrow/domain/social";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { useDisclosure } from "../../hooks/useDisclosure";
import { usePages } from "../../hooks/usePages";
import { useProfile } from "../../hooks/useProfiles";
import { useDeleteCommentMutation, useGetCommentsQuery } from "../../store/feedApi";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { SectionPlaceholder } from "../common/SectionPlaceholder";
import { SkeletonRows } from "../common/Skeleton";
import { showErrorToast } from "../common/toast";
import { VirtualList } from "../common/VirtualList";
import { ModerationSheet } from "../friends/ModerationSheet";
import { CommentRow } from "./CommentRow";

/** Lists an event's comments under header, oldest first. It loads the newest page first. */
export function CommentList({ ref, event, header }) {
  const { t } = useTranslation("feed");
  const isEventOwner = useAccount().userId === event.actorId;
  const blockedIds = useBlockedIds();
  const { rows, hasMore, loadMore, listProps } = usePages(useGetCommentsQuery(event.id));
  const { isLoading, isLoadingMore, error, onRetry } = listProps;
  const [deleteComment, deletion] = useDeleteCommentMutation();
  const [selectedComment, setSelectedComment] = useState(null);
  const { profile: selectedAuthor } = useProfile(selectedComment?.authorId);
  const optionsSheet = useDisclosure();
  const deleteSheet = useDisclosure();

  function openSheet(sheet, comment) {
    setSelectedComment(comment);
    sheet.open();
  }

  return (
    <>
      <VirtualList
        ref={ref}
        data={rows.filter((comment) => !blockedIds.includes(comment.authorId)).reverse()}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item: comment }) => (
          <CommentRow
            comment={comment}
            onDelete={() => openSheet(deleteSheet, comment)}
            onOpenOptions={() => openSheet(optionsSheet, comment)}
          />
        )}
        isLoading={isLoading}
        skeleton={<SkeletonRows variant="user" count={2} />}
        error={error}
        onRetry={onRetry}
        emptyState={<SectionPlaceholder icon="chatbubbles-outline" message={t("thread.empty")} />}
        header={
          <View style={styles.header}>
            {header}
            {(hasMore || isLoadingMore) && (
              <Button
                label={t("thread.showEarlier")}
                variant="ghost"
                size="small"
                isLoading={isLoadingMore}
                onPress={loadMore}
              />
            )}
          </View>
        }
      />
      {selectedAuthor && (
        <ModerationSheet
          isVisible={optionsSheet.isVisible}
          onClose={optionsSheet.close}
          user={selectedAuthor}
          target={{
            type: "comment",
            id: getCommentTargetId(selectedComment),
            userId: selectedAuthor.id,
          }}
          extraActions={[
            isEventOwner && {
              label: t("thread.delete"),
              icon: "trash",
              isDestructive: true,
              onPress: deleteSheet.open,
            },
          ]}
        />
      )}
      <ConfirmSheet
        isVisible={deleteSheet.isVisible}
        onClose={deleteSheet.close}
        onConfirm={() =>
          deleteComment(selectedComment).unwrap().then(deleteSheet.close, showErrorToast)
        }
        isLoading={deletion.isLoading}
        icon="trash"
        title={t("thread.deleteTitle")}
        message={t("thread.deleteMessage")}
        confirmLabel={t("common:delete")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
