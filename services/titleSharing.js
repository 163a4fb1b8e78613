import { createURL } from "expo-linking";
import { Share } from "react-native";

/** The link is part of the message because Android ignores Share's url field. */
export function shareTitleLink(titleId, text) {
  return Share.share({ message: `${text}\n${createURL(`title/${titleId}`)}` });
}
