import { getProviderDisplayName } from "../services/auth";
import { readCachedValue, writeCachedValue } from "../services/cache";
import { api } from "./api";

const DRAFT_CACHE_KEY = "onboardingDraft";

/** A draft is `{ stepIndex, answers }`. */
async function readDraft({ database, firebase }) {
  const draft = await readCachedValue(database, DRAFT_CACHE_KEY);
  return draft ?? { stepIndex: 0, answers: { displayName: getProviderDisplayName(firebase) } };
}

const onboardingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOnboardingDraft: build.query({
      query: () => readDraft,
      extraOptions: { worksOffline: true },
      keepUnusedDataFor: 0,
    }),
    saveOnboardingDraft: build.mutation({
      query:
        (draft) =>
        ({ database }) =>
          writeCachedValue(database, DRAFT_CACHE_KEY, draft),
      extraOptions: { worksOffline: true },
    }),
  }),
});

export const { useGetOnboardingDraftQuery, useSaveOnboardingDraftMutation } = onboardingApi;
