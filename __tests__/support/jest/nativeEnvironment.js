const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** jest-expo stubs these globals. setup.js restores them, so requests reach the emulators. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Headers, Request, Response, TextDecoder };
  }
};
