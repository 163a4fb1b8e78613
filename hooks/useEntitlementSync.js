import { useEffect } from "react";
import { useSelector, useStore } from "react-redux";
import { selectIsPro } from "../store/accountSelectors";
import { selectUser } from "../store/accountSlice";
import { billingApi } from "../store/billingApi";
import { useIsOnline } from "./useIsOnline";

/**
 * Sends the store's entitlement to the server when the session starts, on reconnection and when
 * Pro lapses. It reports no failure: Restore purchase repeats the request and does.
 */
export function useEntitlementSync() {
  const store = useStore();
  const isPro = useSelector(selectIsPro);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      const user = selectUser(store.getState());
      store.dispatch(billingApi.endpoints.syncEntitlement.initiate(user, { track: false }));
    }
  }, [store, isPro, isOnline]);
}
