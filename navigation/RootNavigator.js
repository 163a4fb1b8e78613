import { useSelector } from "react-redux";
import { SessionLoadingScreen } from "../screens/auth/SessionLoadingScreen";
import { OnboardingScreen } from "../screens/onboarding/OnboardingScreen";
import { FinishDeletionScreen } from "../screens/settings/FinishDeletionScreen";
import { selectSessionStatus } from "../store/accountSlice";
import { AuthStack } from "./AuthStack";
import { SignedInStack } from "./SignedInStack";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";
import { useLinkingOptions } from "./useLinkingOptions";

export function RootNavigator() {
  const sessionStatus = useSelector(selectSessionStatus);
  const { linking, setChosenUrl } = useLinkingOptions(sessionStatus === "ready");

  function handleImportChoice(shouldImport) {
    setChosenUrl(shouldImport ? "backrow://import" : null);
  }

  switch (sessionStatus) {
    case "signedOut":
      return (
        <ThemedNavigationContainer key="signedOut">
          <AuthStack />
        </ThemedNavigationContainer>
      );
    case "onboarding":
      return <OnboardingScreen onImportChoice={handleImportChoice} />;
    case "ready":
      return (
        <ThemedNavigationContainer key="ready" linking={linking}>
          <SignedInStack />
        </ThemedNavigationContainer>
      );
    case "deleting":
      return <FinishDeletionScreen />;
    default:
      return <SessionLoadingScreen />;
  }
}
