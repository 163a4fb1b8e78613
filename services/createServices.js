import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { createConnectivity } from "./connectivity";
import { createDatabase } from "./database/createDatabase";
import { deviceFiles } from "./files";

/**
 * Returns everything through which the app performs I/O. The entry point supplies firebase,
 * signInProviders, billing and push, and can replace any of the device services below.
 */
export function createServices(entryServices) {
  return {
    database: createDatabase(() => openDatabaseAsync("backrow.db")),
    connectivity: createConnectivity(),
    preferences: AsyncStorage,
    createId: randomUUID,
    files: deviceFiles,
    ...entryServices,
  };
}
