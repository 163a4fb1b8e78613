import { ThreadScreen } from "../../screens/feed/ThreadScreen";
import { UserActivityScreen } from "../../screens/feed/UserActivityScreen";
import { BlockedUsersScreen } from "../../screens/friends/BlockedUsersScreen";
import { ConnectionsScreen } from "../../screens/friends/ConnectionsScreen";
import { FindFriendsScreen } from "../../screens/friends/FindFriendsScreen";
import { FriendProfileScreen } from "../../screens/friends/FriendProfileScreen";
import { InboxScreen } from "../../screens/inbox/InboxScreen";

export const socialRoutes = [
  { name: "FindFriends", component: FindFriendsScreen, path: "friends" },
  { name: "FriendProfile", component: FriendProfileScreen, path: "users/:userId" },
  { name: "UserActivity", component: UserActivityScreen, path: "users/:userId/activity" },
  {
    name: "Connections",
    component: ConnectionsScreen,
    path: "users/:userId/:kind(followers|following)",
  },
  { name: "Thread", component: ThreadScreen, path: "activity/:activityId" },
  { name: "Inbox", component: InboxScreen, path: "inbox" },
  { name: "BlockedUsers", component: BlockedUsersScreen, path: "blocked" },
];
