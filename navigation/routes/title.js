import { ReviewEditorScreen } from "../../screens/title/ReviewEditorScreen";
import { TitleDetailScreen } from "../../screens/title/TitleDetailScreen";

export const titleRoutes = [
  { name: "TitleDetail", component: TitleDetailScreen, path: "title/:titleId" },
  { name: "ReviewEditor", component: ReviewEditorScreen },
];
