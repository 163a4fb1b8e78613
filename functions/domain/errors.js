/** A failure with a stable kebab-case code, which the app maps to user-facing text. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = "AppError";
    this.code = code;
    this.details = details;
  }
}

/** Returns input parsed by schema, or throws "invalid-input" naming the first invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue.path.join(".") || "input";
  const receivedValue = String(JSON.stringify(issue.input)).slice(0, 80);
  throw new AppError("invalid-input", `${field}: ${issue.message}, received ${receivedValue}`, {
    field,
  });
}
