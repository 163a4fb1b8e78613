import { ListDetailScreen } from "../../screens/lists/ListDetailScreen";
import { ReorderListScreen } from "../../screens/lists/ReorderListScreen";

export const listsRoutes = [
  { name: "ListDetail", component: ListDetailScreen, path: "lists/:listId" },
  { name: "ReorderList", component: ReorderListScreen },
];
