import { reviewFieldsSchema } from "@backrow/domain/reviews";
import { calendarDateSchema, getCalendarDate } from "@backrow/domain/watchEntries";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

const reviewFormSchema = reviewFieldsSchema.extend({
  shouldLog: z.boolean(),
  watchedAt: calendarDateSchema,
});

/** The first review of an unwatched title also logs it for today, unless the user opts out. */
export function useReviewForm({ review, isWatched }) {
  const [today] = useState(() => getCalendarDate(Date.now()));
  return useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: {
      stars: review?.stars ?? 0,
      text: review?.text ?? "",
      hasSpoiler: review?.hasSpoiler ?? false,
      shouldLog: !review && !isWatched,
      watchedAt: today,
    },
  });
}
