import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";
import { App } from "./App";
import { unavailableBillingService } from "./services/billing";
import { createServices } from "./services/createServices";
import { createFirebase } from "./services/firebase";
import { unavailablePushService } from "./services/push";
import { createSignInProviders } from "./services/signInProviders";

// app.config.js fails the build when one of these settings is missing.
const firebaseConfig = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

const services = createServices({
  firebase: createFirebase(firebaseConfig, {
    persistence: getReactNativePersistence(AsyncStorage),
  }),
  signInProviders: createSignInProviders({
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  billing: unavailableBillingService,
  push: unavailablePushService,
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
    support: process.env.EXPO_PUBLIC_SUPPORT_URL,
  },
});

registerRootComponent(() => <App services={services} />);
