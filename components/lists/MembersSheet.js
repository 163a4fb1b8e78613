import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useProfiles } from "../../hooks/useProfiles";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { ErrorState } from "../common/ErrorState";
import { IconButton } from "../common/IconButton";
import { Notice } from "../common/Notice";
import { Pill } from "../common/Pill";
import { Row } from "../common/Row";
import { RowGroup } from "../common/RowGroup";
import { Sheet } from "../common/Sheet";
import { SkeletonRows } from "../common/Skeleton";
import { showErrorToast } from "../common/toast";

function MemberRows({ list, onRemove }) {
  const { t } = useTranslation("lists");
  const { userId } = useAccount();
  const { profilesById, error, refetch } = useProfiles(list.memberIds);
  const members = list.memberIds.map((id) => profilesById[id]).filter(Boolean);

  if (members.length === 0) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows variant="user" count={list.memberIds.length} />
    );
  }
  return (
    <RowGroup>
      {members.map((member) => (
        <Row
          key={member.id}
          leading={<Avatar user={member} />}
          label={member.displayName}
          description={`@${member.username}`}
        >
          {member.id === list.ownerId && <Pill label={t("members.owner")} />}
          {member.id !== list.ownerId && userId === list.ownerId && (
            <IconButton
              icon="person-remove"
              color="danger"
              label={t("members.remove", { name: member.displayName })}
              onPress={() => onRemove(member)}
            />
          )}
        </Row>
      ))}
    </RowGroup>
  );
}

export function MembersSheet({ list, isVisible, onClose }) {
  const { t } = useTranslation("lists");
  const { removeListMember } = useLibraryActions();
  const [memberToRemove, setMemberToRemove] = useState(null);
  const cancelRemoval = () => setMemberToRemove(null);

  function confirmRemoval() {
    removeListMember({ listId: list.id, memberId: memberToRemove.id }).catch(showErrorToast);
    setMemberToRemove(null);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={cancelRemoval}
      icon="people"
      title={t("menu.members")}
      subtitle={list.name}
      footer={
        memberToRemove && (
          <>
            <Notice
              status="warning"
              message={t("members.confirmRemoval", { name: memberToRemove.displayName })}
              actionLabel={t("common:cancel")}
              onAction={cancelRemoval}
            />
            <Button variant="danger" label={t("common:remove")} onPress={confirmRemoval} />
          </>
        )
      }
    >
      <MemberRows list={list} onRemove={setMemberToRemove} />
    </Sheet>
  );
}
