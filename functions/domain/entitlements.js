/** Returns whether Pro until expiresAt ends later than the user's own. Null means no expiry. */
export function extendsEntitlement(user, expiresAt) {
  return !user.isPro || (expiresAt ?? Infinity) > (user.proExpiresAt ?? Infinity);
}
