import { z } from "zod";

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z.string().trim().pipe(z.email());

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH),
});

export const passwordResetSchema = z.object({ email: emailSchema });
