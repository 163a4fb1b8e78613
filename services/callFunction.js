import { AppError } from "@backrow/domain/errors";
import { httpsCallable } from "firebase/functions";
import { serializeError } from "./errors";

/** Returns a callable's result, or throws an AppError. options go to httpsCallable. */
export async function callFunction(firebase, name, input, options) {
  try {
    const { data } = await httpsCallable(firebase.functions, `api-${name}`, options)(input);
    return data;
  } catch (error) {
    const { code, message, details } = serializeError(error);
    throw new AppError(code, message, details);
  }
}
