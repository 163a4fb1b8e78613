import * as Linking from "expo-linking";
import { useEffect, useMemo, useState } from "react";
import { STACK_ROUTES, TAB_ROUTES } from "./appRoutes";

function getPathsByName(routes) {
  return Object.fromEntries(
    routes.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

const LINKING_CONFIG = {
  // Puts the tabs under a linked screen, so that Back has a destination after a cold start.
  initialRouteName: "Tabs",
  screens: { Tabs: { screens: getPathsByName(TAB_ROUTES) }, ...getPathsByName(STACK_ROUTES) },
};

/**
 * Returns the `linking` prop of the signed-in navigator. Its initial URL is the last link that
 * arrived before sign-in, the launch URL included, unless setChosenUrl gave another.
 */
export function useLinkingOptions(isSignedIn) {
  const [pendingUrl, setPendingUrl] = useState(() => Linking.getInitialURL());
  const [chosenUrl, setChosenUrl] = useState(null);

  useEffect(() => {
    if (isSignedIn) {
      return () => {
        setPendingUrl(null);
        setChosenUrl(null);
      };
    }
    const subscription = Linking.addEventListener("url", ({ url }) => setPendingUrl(url));
    return () => subscription.remove();
  }, [isSignedIn]);

  const linking = useMemo(
    () => ({
      prefixes: [Linking.createURL("/"), "backrow://"],
      config: LINKING_CONFIG,
      getInitialURL: () => chosenUrl ?? pendingUrl,
    }),
    [pendingUrl, chosenUrl],
  );
  return { linking, setChosenUrl };
}
