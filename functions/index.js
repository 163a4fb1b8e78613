import { createFunctions } from "./createFunctions.js";
import { createProductionContext } from "./createProductionContext.js";

export const api = createFunctions(createProductionContext());
