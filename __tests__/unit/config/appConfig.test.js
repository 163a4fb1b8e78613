import { omit } from "es-toolkit";
import createAppConfig from "../../../app.config";

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app",
  EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
  EXPO_PUBLIC_PRIVACY_URL: "https://example.com/privacy",
  EXPO_PUBLIC_SUPPORT_URL: "https://example.com/support",
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "1-web.apps.googleusercontent.com",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
};

afterEach(() => jest.restoreAllMocks());

test("names every missing setting", () => {
  const missingNames = ["EXPO_PUBLIC_FIREBASE_API_KEY", "EXPO_PUBLIC_FIREBASE_APP_ID"];
  jest.replaceProperty(process, "env", omit(SETTINGS, missingNames));

  expect(() => createAppConfig({ config: { plugins: [] } })).toThrow(
    "Missing settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.",
  );
});

test("derives the Google URL scheme from the iOS client id", () => {
  jest.replaceProperty(process, "env", SETTINGS);

  const { plugins } = createAppConfig({ config: { plugins: [] } });

  expect(plugins).toContainEqual([
    "@react-native-google-signin/google-signin",
    { iosUrlScheme: "com.googleusercontent.apps.1-ios" },
  ]);
});
