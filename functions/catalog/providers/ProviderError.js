/** A provider gave no answer. This never means that a title does not exist. */
export class ProviderError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = "ProviderError";
  }
}
