import { AppError } from "@backrow/domain/errors";
import { GoogleSignin, isCancelledResponse } from "@react-native-google-signin/google-signin";
import * as AppleAuthentication from "expo-apple-authentication";
import Constants from "expo-constants";
import * as Crypto from "expo-crypto";
import { Platform } from "react-native";

const REVOKE_TOKEN_URL = "https://identitytoolkit.googleapis.com/v2/accounts:revokeToken";

async function requestAppleIdentity() {
  // Apple embeds the hash in the ID token, and Firebase compares it with rawNonce.
  const rawNonce = Crypto.randomUUID();
  const nonce = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, rawNonce);
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce,
    });
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ");
    return { idToken: identityToken, rawNonce, authorizationCode, displayName };
  } catch (error) {
    const isCancelled = error.code === "ERR_REQUEST_CANCELED";
    throw new AppError(isCancelled ? "sign-in-cancelled" : "provider-refused", error.message);
  }
}

/** The SDK's revokeAccessToken takes only an access token, and native sign-in yields a code. */
async function revokeAppleAuthorization({ authorizationCode, idToken, apiKey }) {
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${apiKey}`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      "X-Ios-Bundle-Identifier": Constants.expoConfig.ios.bundleIdentifier,
    },
    body: JSON.stringify({
      providerId: "apple.com",
      tokenType: "CODE",
      token: authorizationCode,
      idToken,
    }),
  }).catch((error) => {
    throw new AppError("offline", error.message);
  });
  if (!response.ok) {
    throw new AppError("provider-refused", `accounts:revokeToken returned ${response.status}`);
  }
}

async function showGoogleAccountChooser(clientIds) {
  try {
    GoogleSignin.configure(clientIds);
    await GoogleSignin.hasPlayServices();
    // Without signOut, Android reuses the previous account and shows no chooser.
    await GoogleSignin.signOut();
    return await GoogleSignin.signIn();
  } catch (error) {
    throw new AppError("provider-refused", error.message);
  }
}

async function requestGoogleIdentity(clientIds) {
  const response = await showGoogleAccountChooser(clientIds);
  if (isCancelledResponse(response)) {
    throw new AppError("sign-in-cancelled", "The user dismissed the Google account chooser");
  }
  return { idToken: response.data.idToken };
}

/** Each `requestIdentity` rejects with the code "sign-in-cancelled" or "provider-refused". */
export function createSignInProviders({ googleWebClientId, googleIosClientId }) {
  const clientIds = { webClientId: googleWebClientId, iosClientId: googleIosClientId };
  return {
    apple: {
      isAvailable: Platform.OS === "ios",
      requestIdentity: requestAppleIdentity,
      revokeAuthorization: revokeAppleAuthorization,
    },
    google: { isAvailable: true, requestIdentity: () => requestGoogleIdentity(clientIds) },
  };
}
