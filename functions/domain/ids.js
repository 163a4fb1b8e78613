import { z } from "zod";

/** An id that the app generates, such as a UUID. */
export const randomIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
