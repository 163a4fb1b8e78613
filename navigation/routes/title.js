import { ReviewEditorScreen } from "../../screens/title/ReviewEditorScreen";
import { TitleDetailScreen } from "../../screens/title/TitleDetailScreen";

export const titleRoutes = [
  { name: "TitleDetail", component: TitleDetailScreen, path: "title/:titleId" },
  // From iOS 26 a swipe anywhere goes back, which would compete with dragging across the stars.
  {
    name: "ReviewEditor",
    component: ReviewEditorScreen,
    options: { fullScreenGestureEnabled: false },
  },
];
