import { differenceBy, range } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useInvitableUsers } from "../../hooks/useInvitableUsers";
import { playHaptic } from "../../services/haptics";
import { createStyles, radius, spacing } from "../../theme";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { SearchField } from "../common/SearchField";
import { SectionError } from "../common/SectionError";
import { Skeleton } from "../common/Skeleton";
import { AvatarBadge } from "./AvatarBadge";
import { UserTile } from "./UserTile";

const COLUMN_COUNT = 4;
const AVATAR_SIZE = 52;
const MAX_COUNT_WITHOUT_SEARCH = 2 * COLUMN_COUNT;

function FriendOption({ user, isSelected, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <UserTile
      accessibilityRole="checkbox"
      accessibilityLabel={user.displayName}
      aria-checked={isSelected}
      caption={user.displayName}
      captionLineCount={2}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Avatar user={user} size={AVATAR_SIZE} />
      </View>
      {isSelected && <AvatarBadge icon="checkmark" />}
    </UserTile>
  );
}

/**
 * A non-scrolling grid that selects among the user's followees and followers. With onFindFriends,
 * its empty state has a button.
 */
export function FriendPicker({
  selectedUsers,
  onChange,
  excludedUserIds = [],
  maxCount = Infinity,
  onFindFriends,
}) {
  const { t } = useTranslation("friends");
  const styles = useStyles();
  const [searchText, setSearchText] = useState("");
  const friends = useInvitableUsers(searchText);
  // A user selected through a search or an earlier poll may be on a page that is not loaded.
  const unlistedUsers = searchText
    ? []
    : differenceBy(selectedUsers, friends.users, (user) => user.id);
  const users = [...unlistedUsers, ...friends.users].filter(
    (user) => !excludedUserIds.includes(user.id),
  );
  const isSelected = (user) => selectedUsers.some(({ id }) => id === user.id);

  function toggleUser(user) {
    playHaptic("selection");
    onChange(
      isSelected(user)
        ? selectedUsers.filter(({ id }) => id !== user.id)
        : [...selectedUsers, user],
    );
  }

  function renderPlaceholder() {
    if (friends.isLoading) {
      return (
        <View accessible accessibilityLabel={t("common:loading")} style={styles.grid}>
          {range(COLUMN_COUNT).map((index) => (
            <View key={index} style={styles.cell}>
              <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
              <Skeleton width={AVATAR_SIZE} height={spacing.md} />
            </View>
          ))}
        </View>
      );
    }
    if (friends.error) {
      return <SectionError error={friends.error} onRetry={friends.refetch} />;
    }
    if (searchText) {
      return <Notice icon="search" message={t("picker.noMatch")} />;
    }
    return (
      <Notice
        icon="people"
        message={t(friends.loadedCount > 0 ? "picker.allInvited" : "picker.noFriends")}
        actionLabel={onFindFriends && t("find.title")}
        onAction={onFindFriends}
      />
    );
  }

  return (
    <View style={styles.picker}>
      {friends.loadedCount > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("picker.search")}
        />
      )}
      {users.length === 0 ? (
        renderPlaceholder()
      ) : (
        <View style={styles.grid}>
          {users.map((user) => (
            <FriendOption
              key={user.id}
              user={user}
              isSelected={isSelected(user)}
              isDisabled={!isSelected(user) && selectedUsers.length >= maxCount}
              onPress={() => toggleUser(user)}
            />
          ))}
        </View>
      )}
      {friends.hasMore && !searchText && (
        <Button
          label={t("picker.showMore")}
          variant="ghost"
          size="small"
          onPress={friends.loadMore}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  cell: { width: `${100 / COLUMN_COUNT}%`, alignItems: "center", gap: 6 },
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.border },
  selectedRing: { borderColor: colors.accent },
}));
