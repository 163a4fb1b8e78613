import { DiaryScreen } from "../../screens/profile/DiaryScreen";
import { EditProfileScreen } from "../../screens/profile/EditProfileScreen";
import { OwnReviewsScreen } from "../../screens/profile/OwnReviewsScreen";
import { StatisticsScreen } from "../../screens/profile/StatisticsScreen";
import { TasteScreen } from "../../screens/profile/TasteScreen";

export const profileRoutes = [
  { name: "EditProfile", component: EditProfileScreen, path: "profile/edit" },
  { name: "Diary", component: DiaryScreen, path: "profile/diary" },
  { name: "OwnReviews", component: OwnReviewsScreen, path: "profile/reviews" },
  { name: "Statistics", component: StatisticsScreen, path: "profile/statistics" },
  { name: "Taste", component: TasteScreen, path: "profile/taste" },
];
