import { uniq } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { profilesApi } from "../store/profilesApi";
import { useAccount } from "./useAccount";

const { getUserSummary } = profilesApi.endpoints;

/**
 * Loads the summary of each user, with one cache entry per user for all callers. A value in
 * `profilesById` is undefined until it loads, and null for a deleted user.
 */
export function useProfiles(userIds) {
  const dispatch = useDispatch();
  const { userId: ownId, profile: ownProfile } = useAccount();
  // Callers build a new array on each render, so its content identifies it.
  const idsJson = JSON.stringify(uniq(userIds).filter((id) => id && id !== ownId));
  const otherIds = useMemo(() => JSON.parse(idsJson), [idsJson]);

  useEffect(() => {
    const subscriptions = otherIds.map((id) => dispatch(getUserSummary.initiate(id)));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, otherIds]);

  const selectors = useMemo(() => otherIds.map((id) => getUserSummary.select(id)), [otherIds]);
  const results = useSelector(
    (state) => selectors.map((selectResult) => selectResult(state)),
    shallowEqual,
  );
  const profilesById = useMemo(
    () => ({
      ...Object.fromEntries(otherIds.map((id, index) => [id, results[index].data])),
      [ownId]: ownProfile,
    }),
    [otherIds, results, ownId, ownProfile],
  );

  function refetch() {
    for (const id of otherIds) {
      dispatch(getUserSummary.initiate(id, { subscribe: false, forceRefetch: true }));
    }
  }

  return {
    profilesById,
    isLoading: results.some(({ data, error }) => data === undefined && !error),
    error: results.find((result) => result.error)?.error,
    refetch,
  };
}

export function useProfile(userId) {
  const { profilesById, ...state } = useProfiles([userId]);
  return { profile: profilesById[userId], ...state };
}
