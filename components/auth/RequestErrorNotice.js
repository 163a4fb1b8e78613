import { useIsOnline } from "../../hooks/useIsOnline";
import { OFFLINE_ERROR } from "../../store/api";
import { getErrorMessage } from "../../translations/errorMessage";
import { Notice } from "../common/Notice";

/** Shows why a request failed or, offline, that it would. A cancelled sign-in is not a failure. */
export function RequestErrorNotice({ error }) {
  const isOnline = useIsOnline();
  if (!isOnline || error?.code === "offline") {
    return (
      <Notice status="warning" icon="cloud-offline" message={getErrorMessage(OFFLINE_ERROR)} />
    );
  }
  if (!error || error.code === "sign-in-cancelled") return null;
  return <Notice status="error" message={getErrorMessage(error)} />;
}
