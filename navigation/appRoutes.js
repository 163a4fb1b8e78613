import { AskAiScreen } from "../screens/ai/AskAiScreen";
import { DiscoverScreen } from "../screens/discover/DiscoverScreen";
import { FeedScreen } from "../screens/feed/FeedScreen";
import { ListsScreen } from "../screens/lists/ListsScreen";
import { ProfileScreen } from "../screens/profile/ProfileScreen";
import { aiRoutes } from "./routes/ai";
import { importRoutes } from "./routes/import";
import { listsRoutes } from "./routes/lists";
import { pollsRoutes } from "./routes/polls";
import { profileRoutes } from "./routes/profile";
import { searchRoutes } from "./routes/search";
import { settingsRoutes } from "./routes/settings";
import { socialRoutes } from "./routes/social";
import { titleRoutes } from "./routes/title";

export const TAB_ROUTES = [
  { name: "Discover", component: DiscoverScreen, path: "discover", options: { icon: "albums" } },
  { name: "AskAi", component: AskAiScreen, path: "ask", options: { icon: "sparkles" } },
  { name: "Lists", component: ListsScreen, path: "lists", options: { icon: "bookmarks" } },
  { name: "Feed", component: FeedScreen, path: "feed", options: { icon: "people" } },
  {
    name: "Profile",
    component: ProfileScreen,
    path: "profile",
    options: { icon: "person-circle" },
  },
];

export const STACK_ROUTES = [
  ...aiRoutes,
  ...importRoutes,
  ...listsRoutes,
  ...pollsRoutes,
  ...profileRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...socialRoutes,
  ...titleRoutes,
];
