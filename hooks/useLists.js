import { useGetListsQuery } from "../store/libraryApi";

const NO_LISTS = [];

function selectLists({ data, isLoading, error }) {
  return { lists: data ?? NO_LISTS, isLoading, error };
}

/** Returns in `lists` every list of which the user is a member, queued edits included. */
export function useLists() {
  return useGetListsQuery(undefined, { selectFromResult: selectLists });
}
