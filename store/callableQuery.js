import { callFunction } from "../services/callFunction";

/** Returns an endpoint's `query`, which sends the endpoint's argument to the callable `name`. */
export function createCallableQuery(name) {
  return (input) => (context) => callFunction(context.firebase, name, input);
}
