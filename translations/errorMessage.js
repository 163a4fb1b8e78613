import { i18n } from "./index";

/** Returns the user-facing text under `errors.<error.code>` in any namespace. */
export function getErrorMessage(error) {
  const key = `errors.${error?.code}`;
  const namespace = ["common", ...i18n.options.ns].find((ns) => i18n.exists(key, { ns }));
  if (!namespace) {
    return i18n.t("errors.unknown");
  }
  return i18n.t(key, { ns: namespace, replace: error.details });
}
