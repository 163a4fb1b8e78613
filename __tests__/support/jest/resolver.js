/**
 * Gives Firestore the WebChannel transport that it uses on a phone. Over gRPC, the emulator corrupts
 * listen streams under load (firebase/firebase-tools#8654).
 */
module.exports = function resolveModule(request, options) {
  const conditions =
    request === "@firebase/firestore" ? ["browser", "require"] : options.conditions;
  return options.defaultResolver(request, { ...options, conditions });
};
