import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { ErrorBoundary } from "./components/app/ErrorBoundary";
import { SplashGate } from "./components/app/SplashGate";
import { ThemeProvider } from "./components/app/ThemeProvider";
import { ToastHost } from "./components/common/ToastHost";
import { ServicesContext } from "./hooks/useServices";
import { RootNavigator } from "./navigation/RootNavigator";
import { createStore } from "./store/createStore";
import { startApp } from "./store/startApp";
import { i18n } from "./translations";

export function App({ services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    const stopApp = store.dispatch(startApp());
    return () => {
      stopApp();
    };
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <SplashGate>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </SplashGate>
              </ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
