import { SearchScreen } from "../../screens/search/SearchScreen";

export const searchRoutes = [{ name: "Search", component: SearchScreen, path: "search" }];
