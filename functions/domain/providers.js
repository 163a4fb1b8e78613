/** Returns "omdb" or "tvm". */
export function getProviderName(titleId) {
  return titleId.split(":")[0];
}

/** Returns the IMDb id of a movie or the TVmaze id of a show. */
export function getProviderId(titleId) {
  return titleId.split(":")[1];
}
