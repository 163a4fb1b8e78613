export const USER_SEARCH_DELAY_MS = 250;

/** Returns search text in the form of a username: trimmed, lower case and without a leading "@". */
export function getUsernamePrefix(searchText) {
  return searchText.trim().toLowerCase().replace(/^@/, "");
}

export function matchesUser({ username, displayName }, prefix) {
  return username.startsWith(prefix) || displayName.toLowerCase().includes(prefix);
}
