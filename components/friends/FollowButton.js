import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { usePushPermissionRequest } from "../../hooks/usePushPermissionRequest";
import { playHaptic } from "../../services/haptics";
import {
  useFollowUserMutation,
  useGetIsFollowingQuery,
  useUnfollowUserMutation,
} from "../../store/followsApi";
import { radius } from "../../theme";
import { Button } from "../common/Button";
import { Skeleton } from "../common/Skeleton";
import { showErrorToast, showToast } from "../common/toast";

const MIN_WIDTH = 96;
const SKELETON_SIZES = { small: { width: MIN_WIDTH, height: 36 }, regular: { height: 50 } };

/** Renders nothing for the signed-in user. */
export function FollowButton({ user, size = "small" }) {
  const { t } = useTranslation("friends");
  const isSelf = useAccount().userId === user.id;
  const { currentData: isFollowing, error } = useGetIsFollowingQuery(user.id, { skip: isSelf });
  const [followUser] = useFollowUserMutation();
  const [unfollowUser] = useUnfollowUserMutation();
  const requestPushPermission = usePushPermissionRequest();
  const name = user.displayName;

  function handleFollow() {
    playHaptic("selection");
    followUser(user.id).unwrap().then(requestPushPermission, showErrorToast);
  }

  function showUndoToast() {
    showToast({
      status: "info",
      message: t("follow.unfollowed", { name }),
      actionLabel: t("common:undo"),
      onAction: handleFollow,
    });
  }

  function handleUnfollow() {
    unfollowUser(user.id).unwrap().then(showUndoToast, showErrorToast);
  }

  if (isSelf) {
    return null;
  }
  if (isFollowing === undefined && !error) {
    return <Skeleton {...SKELETON_SIZES[size]} borderRadius={radius.control} />;
  }
  const { icon, ...stateProps } = isFollowing
    ? {
        label: t("follow.following"),
        accessibilityLabel: t("follow.unfollowUser", { name }),
        icon: "checkmark",
        variant: "secondary",
        onPress: handleUnfollow,
      }
    : {
        label: t("follow.follow"),
        accessibilityLabel: t("follow.followUser", { name }),
        icon: "person-add",
        onPress: handleFollow,
      };
  return (
    <Button {...stateProps} icon={size === "regular" && icon} size={size} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_WIDTH },
});
