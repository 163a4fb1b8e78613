import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomClearanceContext } from "../hooks/useBottomClearance";
import { useEntitlementSync } from "../hooks/useEntitlementSync";
import { usePushMessages } from "../hooks/usePushMessages";
import { useSyncNotices } from "../hooks/useSyncNotices";
import { TAB_BAR_HEIGHT, spacing } from "../theme";
import { TAB_ROUTES } from "./appRoutes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

/** Stays mounted for the whole session, so it also hosts the session-wide listeners. */
export function TabNavigator() {
  useEntitlementSync();
  usePushMessages();
  useSyncNotices();
  const bottomOffset = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);

  return (
    <BottomClearanceContext value={bottomOffset + TAB_BAR_HEIGHT}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} bottomOffset={bottomOffset} />}
      >
        {TAB_ROUTES.map(({ name, component, options }) => (
          <Tabs.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Tabs.Navigator>
    </BottomClearanceContext>
  );
}
