import { onboardingSchema, timeZoneSchema } from "@backrow/domain/users";
import { z } from "zod";
import { defineCallable } from "../common/callable.js";
import { completeOnboarding } from "./completeOnboarding.js";
import { updateTimeZone } from "./timeZone.js";

export function createAccountFunctions(context) {
  return {
    completeOnboarding: defineCallable(context, {
      schema: onboardingSchema,
      handler: completeOnboarding,
      requiresAccount: false,
    }),
    updateTimeZone: defineCallable(context, {
      schema: z.object({ timeZone: timeZoneSchema }),
      handler: updateTimeZone,
    }),
  };
}
