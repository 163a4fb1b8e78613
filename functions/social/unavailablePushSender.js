/**
 * The push sender of a deployment that has no push vendor: it drops each message, and the inbox
 * serves. A vendor's sender implements `send({ tokens, title, body, data })`.
 */
export const unavailablePushSender = {
  async send() {},
};
