import NetInfo from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import { AppState, Platform } from "react-native";
import { createConnectivity } from "../../../services/connectivity";
import { deviceFiles } from "../../../services/files";

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: "diary.csv", uri: "diary" }],
  }),
}));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

test("reads the connection again when the app returns to the foreground", () => {
  createConnectivity().subscribe(jest.fn());
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each([
  ["deletes the copy on iOS", "ios", 1],
  ["keeps the user's own file on Android", "android", 0],
])("releasing a picked file %s", async (_description, platform, expectedDeletionCount) => {
  jest.replaceProperty(Platform, "OS", platform);
  const deleteFile = jest.fn();
  File.mockImplementation(() => ({ delete: deleteFile }));

  (await deviceFiles.pickFile()).release();

  expect(deleteFile).toHaveBeenCalledTimes(expectedDeletionCount);
});
