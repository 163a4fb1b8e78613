import { useTranslation } from "react-i18next";
import { useProfiles } from "../../hooks/useProfiles";
import { useCancelListInviteMutation } from "../../store/invitesApi";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Row } from "../common/Row";
import { RowGroup } from "../common/RowGroup";
import { showErrorToast } from "../common/toast";

function PendingInviteRow({ listId, user }) {
  const { t } = useTranslation("friends");
  const [cancelListInvite, { isLoading }] = useCancelListInviteMutation();
  return (
    <Row leading={<Avatar user={user} size={36} />} label={user.displayName}>
      <Button
        label={t("common:cancel")}
        accessibilityLabel={t("invite.cancel", { name: user.displayName })}
        variant="secondary"
        size="small"
        isLoading={isLoading}
        onPress={() => cancelListInvite({ listId, toId: user.id }).unwrap().catch(showErrorToast)}
      />
    </Row>
  );
}

export function PendingInvites({ listId, inviteeIds }) {
  const { t } = useTranslation("friends");
  const { profilesById } = useProfiles(inviteeIds);
  const invitees = inviteeIds.map((id) => profilesById[id]).filter(Boolean);
  if (invitees.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t("invite.pending")}>
      {invitees.map((user) => (
        <PendingInviteRow key={user.id} listId={listId} user={user} />
      ))}
    </RowGroup>
  );
}
