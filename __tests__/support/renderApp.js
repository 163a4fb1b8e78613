import { NavigationIndependentTree } from "@react-navigation/native";
import { act, render, screen, within } from "@testing-library/react-native";
import { getReactNativePersistence } from "firebase/auth";
import { Linking, View } from "react-native";
import { Provider } from "react-redux";
import { App } from "../../App";
import { createServices } from "../../services/createServices";
import { api } from "../../store/api";
import { addCleanup } from "./cleanup";
import { createTestPhone } from "./createTestPhone";

// The testing library sends events only to its latest render, so all apps of a test share one.
const elementsByContainerId = new Map();

function setContainerElement(containerId, element) {
  const renderRoot = elementsByContainerId.size === 0 ? render : screen.rerender;
  elementsByContainerId.set(containerId, element);
  renderRoot(
    <View>
      {[...elementsByContainerId].map(([id, child]) => (
        <View key={id} testID={id}>
          <NavigationIndependentTree>{child}</NavigationIndependentTree>
        </View>
      ))}
    </View>,
  );
}

/**
 * Renders the whole App, signed in as user if one is given. path is a deep link that starts the
 * app, such as "lists". Returns this app's queries with its controls; restart() replaces the
 * returned object's `services` and `store`.
 */
export async function renderApp({ user, path, ...serviceOverrides } = {}) {
  // Listeners and timers update the app at any moment, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const createPersistence = getReactNativePersistence;
  const phone = await createTestPhone({ user, createPersistence, serviceOverrides });
  const containerId = `app-${elementsByContainerId.size}`;
  setContainerElement(containerId, null);
  addCleanup(() => elementsByContainerId.delete(containerId));

  const app = {
    ...within(screen.getByTestId(containerId)),
    calls: phone.network.calls,
    setFaults: phone.network.setFaults,
    setOnline: (isOnline) => act(async () => phone.network.setOnline(isOnline)),
    restart,
  };

  async function start(initialPath) {
    app.services = createServices(await phone.openServices());
    const urlRequest = new Promise((resolve) => {
      Linking.getInitialURL.mockImplementation(async () => {
        resolve();
        return initialPath ? `backrow://${initialPath.replace(/^\//, "")}` : null;
      });
    });
    setContainerElement(containerId, <App services={app.services} />);
    app.store = app.UNSAFE_getByType(Provider).props.store;
    // Linking is shared, so this app must read its link before another app starts.
    await urlRequest;
  }

  async function stop() {
    setContainerElement(containerId, null);
    // Closes the live queries and cancels their cache timers.
    app.store.dispatch(api.util.resetApiState());
    await phone.closeServices();
  }

  async function restart(options) {
    await stop();
    await start(options?.path);
  }

  addCleanup(stop);
  await start(path);
  return app;
}
