import { MAX_LIST_MEMBER_COUNT } from "@backrow/domain/social";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useGetInviteeIdsQuery, useInviteToListMutation } from "../../store/invitesApi";
import { selectPendingMutations } from "../../store/outboxSlice";
import { Button } from "../common/Button";
import { OfflineBar } from "../common/OfflineBar";
import { Sheet } from "../common/Sheet";
import { showErrorToast, showToast } from "../common/toast";
import { FriendPicker } from "./FriendPicker";
import { PendingInvites } from "./PendingInvites";

const LIST_MUTATION_TYPES = ["createList", "updateList"];

/** The server refuses an invite until it knows that the list exists and is collaborative. */
function selectIsListSyncing(state, listId) {
  return selectPendingMutations(state).some(
    (mutation) => mutation.listId === listId && LIST_MUTATION_TYPES.includes(mutation.type),
  );
}

/** A separate component, so that its listeners are open only while the sheet is. */
function InviteSheetContent({ list, ...pickerProps }) {
  const { data: inviteeIds = [] } = useGetInviteeIdsQuery(list.id);
  const excludedUserIds = [...list.memberIds, ...inviteeIds];
  return (
    <>
      <FriendPicker
        excludedUserIds={excludedUserIds}
        maxCount={MAX_LIST_MEMBER_COUNT - excludedUserIds.length}
        {...pickerProps}
      />
      <PendingInvites listId={list.id} inviteeIds={inviteeIds} />
    </>
  );
}

/** Lets the owner of a collaborative list send and cancel invites. */
export function InviteSheet({ list, isVisible, onClose }) {
  const { t } = useTranslation("friends");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isListSyncing = useSelector((state) => selectIsListSyncing(state, list.id));
  const [selectedUsers, setSelectedUsers] = useState([]);
  const [inviteToList, { isLoading }] = useInviteToListMutation();
  const { closeThenRun, onClosed } = useDeferredAction(onClose);
  const count = selectedUsers.length;

  function handleSent() {
    onClose();
    showToast({ message: t("invite.sent", { count }) });
  }

  function handleSend() {
    const toIds = selectedUsers.map((user) => user.id);
    inviteToList({ listId: list.id, toIds }).unwrap().then(handleSent, showErrorToast);
  }

  function handleClosed() {
    setSelectedUsers([]);
    onClosed();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={handleClosed}
      icon="person-add"
      title={t("invite.title")}
      subtitle={t("invite.subtitle", { name: list.name })}
      footer={
        <Button
          label={t("invite.send", { count })}
          icon="paper-plane"
          isDisabled={count === 0 || !isOnline}
          isLoading={isLoading || (isListSyncing && isOnline)}
          onPress={handleSend}
        />
      }
    >
      <OfflineBar message={t("invite.offline")} />
      <InviteSheetContent
        list={list}
        selectedUsers={selectedUsers}
        onChange={setSelectedUsers}
        onFindFriends={() => closeThenRun(() => navigation.navigate("FindFriends"))}
      />
    </Sheet>
  );
}
