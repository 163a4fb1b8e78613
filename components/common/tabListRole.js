import { Platform } from "react-native";

/** VoiceOver recognizes tabs only inside a "tabbar", and Android rejects that role. */
export const TAB_LIST_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";
