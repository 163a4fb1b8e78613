import { z } from "zod";

const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Firestore fails a write that holds an unpaired surrogate, such as half of a truncated emoji. */
function replaceUnpairedSurrogates(text) {
  return text.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : "\ufffd"));
}

/** Text that a user typed. */
export const textSchema = z.string().trim().overwrite(replaceUnpairedSurrogates);
