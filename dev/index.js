import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { LogBox, Platform } from "react-native";
import { App } from "../App";
import { createServices } from "../services/createServices";
import { createDevFirebase } from "./createDevFirebase";
import { browserFiles } from "./fakes/browserFiles";
import { createFakeServices } from "./fakes/createFakeServices";

// react-native-modal causes this warning, whose banner would cover the tab bar.
LogBox.ignoreLogs(["InteractionManager has been deprecated"]);

const services = createServices({
  firebase: createDevFirebase(),
  ...createFakeServices(),
  ...Platform.select({ web: { files: browserFiles } }),
});

// Lets a debugger console or a screenshot scene script the stand-ins.
globalThis.devServices = services;

registerRootComponent(() => <App services={services} />);
