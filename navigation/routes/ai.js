import { AiPicksScreen } from "../../screens/ai/AiPicksScreen";

// AiPicks has no path, because opening it spends quota.
export const aiRoutes = [{ name: "AiPicks", component: AiPicksScreen }];
