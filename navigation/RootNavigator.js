import { useState } from "react";
import { useSelector } from "react-redux";
import { SessionLoadingScreen } from "../screens/auth/SessionLoadingScreen";
import { OnboardingScreen } from "../screens/onboarding/OnboardingScreen";
import { FinishDeletionScreen } from "../screens/settings/FinishDeletionScreen";
import { selectSessionStatus } from "../store/accountSlice";
import { AuthStack } from "./AuthStack";
import { SignedInStack } from "./SignedInStack";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";
import { useLinkingOptions } from "./useLinkingOptions";

const IMPORT_NAVIGATION_STATE = { routes: [{ name: "Tabs" }, { name: "Import" }] };

export function RootNavigator() {
  const sessionStatus = useSelector(selectSessionStatus);
  const linking = useLinkingOptions(sessionStatus === "ready");
  const [shouldOpenImport, setShouldOpenImport] = useState(false);

  switch (sessionStatus) {
    case "signedOut":
      return (
        <ThemedNavigationContainer key="signedOut">
          <AuthStack />
        </ThemedNavigationContainer>
      );
    case "onboarding":
      return <OnboardingScreen onImportChoice={setShouldOpenImport} />;
    case "ready":
      return (
        <ThemedNavigationContainer
          key="ready"
          linking={linking}
          initialState={shouldOpenImport ? IMPORT_NAVIGATION_STATE : undefined}
          onReady={() => setShouldOpenImport(false)}
        >
          <SignedInStack />
        </ThemedNavigationContainer>
      );
    case "deleting":
      return <FinishDeletionScreen />;
    default:
      return <SessionLoadingScreen />;
  }
}
