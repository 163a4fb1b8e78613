import { useProfiles } from "../../hooks/useProfiles";
import { AvatarStack } from "../common/AvatarStack";

export const AVATAR_COUNT = 3;

export function MemberAvatars({ memberIds, size }) {
  const { profilesById } = useProfiles(memberIds.slice(0, AVATAR_COUNT));
  return (
    <AvatarStack
      users={memberIds.map((id) => profilesById[id])}
      size={size}
      maxCount={AVATAR_COUNT}
    />
  );
}
