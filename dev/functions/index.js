import { createFunctions } from "../../functions/createFunctions.js";
import { createDevContext } from "./createDevContext.js";

export const api = createFunctions(createDevContext());
