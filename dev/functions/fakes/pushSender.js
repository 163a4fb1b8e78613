/** Returns a push sender that records each message in `messages`. */
export function createFakePushSender() {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
    },
  };
}
