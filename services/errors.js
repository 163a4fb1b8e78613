const OFFLINE_CODES = ["unavailable", "auth/network-request-failed"];

/** The Functions SDK reports a failed fetch as "internal", with HTTP status 0 in the message. */
function isNetworkFailure({ code, message }) {
  return OFFLINE_CODES.includes(code) || (code === "functions/internal" && message.endsWith("[0]"));
}

/** Returns the plain `{ code, message, details }` form of an AppError or a Firebase SDK error. */
export function serializeError(error) {
  const code = isNetworkFailure(error)
    ? "offline"
    : (error.details?.code ?? error.code ?? "unknown");
  return { code, message: error.message, details: error.details ?? {} };
}
