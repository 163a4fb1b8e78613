import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";
import { ThemeProvider } from "../../components/app/ThemeProvider";
import { api } from "../../store/api";
import { i18n } from "../../translations";
import { addCleanup } from "./cleanup";
import { createTestDevice } from "./createTestDevice";

/** Renders one component, without navigation, on the store of user's device. Returns the device. */
export async function renderWithStore(element, { user }) {
  // Listeners update the store at any moment, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const device = await createTestDevice({ user });

  function Providers({ children }) {
    return (
      <Provider store={device.store}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>{children}</ThemeProvider>
        </I18nextProvider>
      </Provider>
    );
  }

  // Cancels the cache timers that unmounting starts.
  addCleanup(() => device.store.dispatch(api.util.resetApiState()));
  addCleanup(render(element, { wrapper: Providers }).unmount);
  return device;
}
