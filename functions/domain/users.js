import { z } from "zod";
import { GENRES, genreSchema } from "./genres.js";
import { STREAMING_SERVICES, serviceIdSchema } from "./streamingServices.js";
import { textSchema } from "./text.js";

export const AVATAR_COLORS = ["blue", "violet", "pink", "red", "orange", "green", "teal", "slate"];

export const DEFAULT_NOTIFICATIONS = {
  invites: true,
  pollResults: true,
  comments: true,
  followers: true,
};

export const userIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(3)
  .max(20)
  .regex(/^[a-z0-9_.]+$/)
  // Firestore reserves document ids that start and end with two underscores.
  .refine((username) => !/^__.*__$/.test(username));

export const displayNameSchema = textSchema.min(1).max(40);

export const countrySchema = z.string().regex(/^[A-Z]{2}$/);

export const favoriteGenresSchema = z.array(genreSchema).min(1).max(GENRES.length);

export const subscribedServicesSchema = z.array(serviceIdSchema).max(STREAMING_SERVICES.length);

export const timeZoneSchema = z.string().min(1).max(64);

export const onboardingSchema = z.object({
  username: usernameSchema,
  displayName: displayNameSchema,
  avatarColor: z.enum(AVATAR_COLORS),
  country: countrySchema,
  genres: favoriteGenresSchema,
  services: subscribedServicesSchema,
  isLibraryPublic: z.boolean(),
  timeZone: timeZoneSchema,
});

/** Returns the fields of a profile that events, polls and notifications embed. */
export function getUserSummary({ id, username, displayName, avatarColor, avatarUrl }) {
  return { id, username, displayName, avatarColor, avatarUrl };
}
