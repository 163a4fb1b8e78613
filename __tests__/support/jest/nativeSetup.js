import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: require("node:crypto").randomUUID,
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// The preset's Modal never calls onDismiss, which iOS does once the modal has gone.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { default: PresetModal } = jest.requireActual("@react-native/jest-preset/jest/mocks/Modal");
  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

// FlashList renders only the rows that fit, so it needs sizes. Its own jestSetup breaks the import.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 80 }),
  };
});

// expo-linking reads the URL scheme from the app's configuration.
jest.mock("expo-constants", () => {
  const constants = jest.requireActual("expo-constants");
  const expoConfig = require("../../../app.json").expo;
  return { ...constants, __esModule: true, default: { executionEnvironment: "bare", expoConfig } };
});
