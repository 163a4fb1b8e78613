import { setStringAsync } from "expo-clipboard";
import { createURL } from "expo-linking";
import { Share } from "react-native";

function getListUrl(listId) {
  return createURL(`lists/${listId}`);
}

export function copyListLink(listId) {
  return setStringAsync(getListUrl(listId));
}

/** The link is part of the message because Android ignores Share's url field. */
export function shareListLink(listId, text) {
  return Share.share({ message: `${text}\n${getListUrl(listId)}` });
}
