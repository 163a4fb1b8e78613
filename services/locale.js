import { getLocales } from "expo-localization";
import { isCountryCode } from "../utils/countries";

const FALLBACK_COUNTRY = "US";

export function getDeviceCountry() {
  const { regionCode } = getLocales()[0];
  return isCountryCode(regionCode) ? regionCode : FALLBACK_COUNTRY;
}

export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
