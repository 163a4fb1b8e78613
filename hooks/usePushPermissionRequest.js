import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { requestPushPermission } from "../store/push";

/** Returns a function to call after a follow or a new poll. It prompts once and never rejects. */
export function usePushPermissionRequest() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(requestPushPermission()), [dispatch]);
}
