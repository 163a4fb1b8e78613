import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";
import { NativeModules, Platform } from "react-native";
import { createFirebase } from "../services/firebase";
import { connectEmulators } from "./emulators/connectEmulators";
import { BASE_PORTS, FIREBASE_CONFIG, getPorts } from "./emulators/project";

function getBundleUrl() {
  if (Platform.OS === "web") {
    return window.location.href;
  }
  // Expo Go receives hostUri in its manifest. A debug build has no manifest.
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? `http://${hostUri}` : NativeModules.SourceCode.getConstants().scriptURL;
}

/** Returns Firebase on the emulators of the host that served the bundle, at Metro's port offset. */
export function createDevFirebase() {
  const persistence =
    Platform.OS === "web" ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const firebase = createFirebase(FIREBASE_CONFIG, { persistence });
  const { hostname, port } = new URL(getBundleUrl());
  connectEmulators(firebase, hostname, getPorts(Number(port) - BASE_PORTS.metro));
  return firebase;
}
