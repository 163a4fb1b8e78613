/** Returns the photo of the sign-in provider, which is the only avatarUrl that the rules accept. */
export function getProviderPhotoUrl({ auth }) {
  return auth.currentUser?.photoURL ?? null;
}
