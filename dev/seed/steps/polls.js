import { millisecondsInHour } from "date-fns/constants";
import { memoize } from "es-toolkit";
import { DEMO_POLLS } from "../demoPolls.js";
import { seedPoll } from "../seedPoll.js";

/** A catalog from CATALOG_DIRECTORY need not hold every sample title, so others stand in. */
function createTitleIdLookup(titles) {
  const substitutes = [...titles];
  return memoize((name) => (titles.find((title) => title.name === name) ?? substitutes.pop()).id);
}

export async function seedPolls(context, { users }) {
  const getTitleId = createTitleIdLookup((await context.catalog.getIndex()).titles);

  for (const demoPoll of DEMO_POLLS) {
    const { ageHours, durationHours, group, candidates = [], responses, ...fields } = demoPoll;
    const [host, ...invitees] = group.map((username) => users[username]);
    const createdAt = context.getNow() - ageHours * millisecondsInHour;
    await seedPoll(
      { ...context, getNow: () => createdAt },
      {
        ...fields,
        host,
        invitees,
        candidateTitleIds: candidates.map((name) => getTitleId(name)),
        closesAt: createdAt + durationHours * millisecondsInHour,
        isClosed: ageHours > durationHours,
        responses: responses.map(([username, titleName, score]) => ({
          user: users[username],
          titleId: titleName && getTitleId(titleName),
          score,
        })),
      },
    );
  }
}
