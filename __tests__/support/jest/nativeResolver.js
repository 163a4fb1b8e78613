const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// @firebase/auth has getReactNativePersistence only in its React Native build.
const NATIVE_PACKAGE_PATTERN = /^(@?react-native|@?expo|@react-navigation|@firebase\/auth$)/;
const NODE_CONDITIONS = ["node", "require", "default"];

/** Resolves React Native packages as Metro does, and all others to their Node builds. */
module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    conditions: NATIVE_PACKAGE_PATTERN.test(request) ? options.conditions : NODE_CONDITIONS,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};
