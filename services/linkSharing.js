import { setStringAsync } from "expo-clipboard";
import { createURL } from "expo-linking";
import { Share } from "react-native";

/** path is a route's path, such as `lists/${listId}`. */
export function copyLink(path) {
  return setStringAsync(createURL(path));
}

/** The link is part of the message because Android ignores Share's url field. */
export function shareLink(path, text) {
  return Share.share({ message: `${text}\n${createURL(path)}` });
}
