/**
 * A provider gave no answer. This never means that a title does not exist. isOutage is false when
 * the provider is up and failed on this request, so that others can still succeed.
 */
export class ProviderError extends Error {
  constructor(message, { isOutage = true } = {}) {
    super(message);
    this.name = "ProviderError";
    this.isOutage = isOutage;
  }
}
