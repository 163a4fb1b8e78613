import { z } from "zod";

export const calendarDateSchema = z.iso.date();

export function buildWatchEntry({ userId, title, watchedAt, isDateExact, source, createdAt }) {
  return { userId, titleId: title.id, title, watchedAt, isDateExact, source, createdAt };
}
