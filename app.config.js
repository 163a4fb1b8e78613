const REQUIRED_SETTINGS = [
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  "EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID",
  "EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID",
  "EXPO_PUBLIC_TERMS_URL",
  "EXPO_PUBLIC_PRIVACY_URL",
  "EXPO_PUBLIC_SUPPORT_URL",
];

function assertSettingsExist(settings) {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing settings: ${missingNames.join(", ")}. See .env.example, or use npm run dev.`,
    );
  }
}

/** Adds to app.json what depends on the production settings. */
module.exports = function createAppConfig({ config }) {
  assertSettingsExist(process.env);
  // Google redirects to the iOS client id in reverse-domain order.
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split(".").reverse().join(".");
  return {
    ...config,
    plugins: [...config.plugins, ["@react-native-google-signin/google-signin", { iosUrlScheme }]],
  };
};
