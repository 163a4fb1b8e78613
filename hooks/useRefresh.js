import { useState } from "react";
import { useDispatch } from "react-redux";
import { showErrorToast } from "../components/common/toast";

/** Returns the pull-to-refresh props of Screen and VirtualList. A pull dispatches refreshThunk. */
export function useRefresh(refreshThunk) {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await dispatch(refreshThunk).catch(showErrorToast);
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
