import { createApi } from "@reduxjs/toolkit/query/react";
import { serializeError } from "../services/errors";
import { selectUserId } from "./accountSlice";
import { selectIsOnline } from "./connectivitySlice";

export const OFFLINE_ERROR = { code: "offline", message: "The device is offline", details: {} };

/** Returns what an endpoint needs for its I/O: the services, userId and isOnline. */
export function getQueryContext({ extra: services, getState }) {
  return { ...services, userId: selectUserId(getState()), isOnline: selectIsOnline(getState()) };
}

/**
 * An endpoint's `query` returns a function of the query context:
 * `query: (input) => ({ firebase }) => callFunction(firebase, "name", input)`.
 * Offline it fails at once, unless the endpoint sets `extraOptions: { worksOffline: true }`.
 */
async function runRequest(request, queryApi, { worksOffline = false } = {}) {
  const context = getQueryContext(queryApi);
  if (!context.isOnline && !worksOffline) {
    return { error: OFFLINE_ERROR };
  }
  try {
    return { data: (await request(context)) ?? null };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

/** Each feature adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: runRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
