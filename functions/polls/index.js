import {
  createPollSchema,
  pickGameTitleSchema,
  pollReferenceSchema,
  startGameSchema,
  submitScoreSchema,
  suggestTitlesSchema,
} from "@backrow/domain/polls";
import { tasteMatchSchema } from "@backrow/domain/tasteMatch";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { defineCallable } from "../common/callable.js";
import { closeDuePolls, closePollAsUser } from "./closePoll.js";
import { createPoll } from "./createPoll.js";
import { pickGameTitle, startGame, submitScore } from "./gameEntries.js";
import { getPollGroup } from "./getPollGroup.js";
import { getTasteMatch } from "./getTasteMatch.js";
import { suggestTitles } from "./suggestTitles.js";

export function createPollFunctions(context) {
  return {
    createPoll: defineCallable(context, { schema: createPollSchema, handler: createPoll }),
    closePoll: defineCallable(context, { schema: pollReferenceSchema, handler: closePollAsUser }),
    closeDuePolls: onSchedule("every 1 minutes", () => closeDuePolls(context)),
    pickGameTitle: defineCallable(context, { schema: pickGameTitleSchema, handler: pickGameTitle }),
    startGame: defineCallable(context, { schema: startGameSchema, handler: startGame }),
    submitScore: defineCallable(context, { schema: submitScoreSchema, handler: submitScore }),
    getPollGroup: defineCallable(context, { schema: pollReferenceSchema, handler: getPollGroup }),
    suggestPollTitles: defineCallable(context, {
      schema: suggestTitlesSchema,
      handler: suggestTitles,
      memory: "1GiB",
    }),
    getTasteMatch: defineCallable(context, { schema: tasteMatchSchema, handler: getTasteMatch }),
  };
}
