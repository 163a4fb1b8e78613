import { memoize } from "es-toolkit";
import { readCachedValue, writeCachedValue } from "../services/cache";
import { serializeError } from "../services/errors";
import { watchLibrary } from "../services/library/watchLibrary";
import { OFFLINE_ERROR, api, getQueryContext } from "./api";

/** Subscribes, resolves firstResult with the first outcome, and writes later data to the cache entry. */
function openListener({ subscribe, getCacheKey }, arg, queryApi) {
  const { dispatch, endpoint: endpointName } = queryApi;
  const context = getQueryContext(queryApi);
  const cacheKey = getCacheKey?.(arg);
  const listener = { isOpen: true, result: null };
  let resolveFirstResult;
  listener.firstResult = new Promise((resolve) => {
    resolveFirstResult = resolve;
  });

  function setFirstResult(result) {
    listener.result ??= result;
    resolveFirstResult();
  }

  async function publishResult(result) {
    if (!listener.result) {
      setFirstResult(result);
      return;
    }
    listener.result = result;
    // A request that is still running would overwrite this result with an earlier one.
    await dispatch(api.util.getRunningQueryThunk(endpointName, arg));
    if (!listener.isOpen || listener.result !== result) {
      return;
    }
    if (result.error) {
      listener.hasUnreportedError = true;
      dispatch(api.endpoints[endpointName].initiate(arg, { subscribe: false, forceRefetch: true }));
    } else {
      dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value: result.data }]));
    }
  }

  function handleData(data) {
    if (cacheKey && listener.isOpen) {
      writeCachedValue(context.database, cacheKey, data).catch(handleError);
    }
    publishResult({ data });
  }

  function handleError(cause) {
    const error = serializeError(cause);
    if (error.code === "offline") {
      // The listener outlasts an outage, so data that is already shown stays.
      cacheRead.then(() => setFirstResult({ error }));
    } else {
      publishResult({ error });
    }
  }

  async function readCache() {
    const data = cacheKey && (await readCachedValue(context.database, cacheKey));
    if (data) {
      setFirstResult({ data });
    }
  }

  const cacheRead = readCache().catch(handleError);
  const unsubscribe = subscribe(context, arg, handleData, handleError);
  listener.close = () => {
    listener.isOpen = false;
    unsubscribe();
  };
  return listener;
}

function createListenerEndpoint(options) {
  // Endpoints are shared by all stores in a process, and listeners are not.
  const getListeners = memoize(() => new Map(), { cache: new WeakMap() });

  return {
    keepUnusedDataFor: 0,

    async queryFn(arg, queryApi) {
      const listeners = getListeners(queryApi.extra);
      let listener = listeners.get(JSON.stringify(arg));
      const isRetry = listener?.result?.error && !listener.hasUnreportedError;
      if (!listener || isRetry) {
        listener?.close();
        listener = openListener(options, arg, queryApi);
        listeners.set(JSON.stringify(arg), listener);
      }
      listener.hasUnreportedError = false;
      await listener.firstResult;
      return listener.result;
    },

    async onCacheEntryAdded(arg, { cacheEntryRemoved, extra }) {
      await cacheEntryRemoved;
      const listeners = getListeners(extra);
      listeners.get(JSON.stringify(arg))?.close();
      listeners.delete(JSON.stringify(arg));
    },
  };
}

/**
 * Returns an endpoint definition that holds a Firestore listener open while a component uses it.
 * `subscribe(context, arg, onData, onError)` returns a stop function. With `getCacheKey(arg)`, the
 * latest data is kept in SQLite and served first.
 */
export function createLiveQuery({ subscribe, getCacheKey }) {
  return createListenerEndpoint({
    getCacheKey,
    subscribe(context, arg, onData, onError) {
      if (!context.isOnline) {
        onError(OFFLINE_ERROR);
      }
      return subscribe(context, arg, onData, onError);
    },
  });
}

/**
 * Returns an endpoint definition that runs `read(context, arg)` on SQLite, and again after each
 * change to one of collectionIds: lists, items, watchEntries, reviews or swipes.
 */
export function createLibraryQuery({ collectionIds, read }) {
  return createListenerEndpoint({
    subscribe: (context, arg, onData, onError) =>
      watchLibrary(
        context.database,
        { collectionIds, read: () => read(context, arg) },
        onData,
        onError,
      ),
  });
}
