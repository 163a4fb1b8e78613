import { useDispatch, useSelector } from "react-redux";
import { SessionProgress } from "../../components/auth/SessionProgress";
import { useIsOnline } from "../../hooks/useIsOnline";
import { accountLoadRetried, selectAccountLoadError } from "../../store/accountSlice";
import { OFFLINE_ERROR } from "../../store/api";

/** Shown between the first sign-in on a device and the arrival of the account's documents. */
export function SessionLoadingScreen() {
  const dispatch = useDispatch();
  const loadError = useSelector(selectAccountLoadError);
  const error = useIsOnline() ? loadError : OFFLINE_ERROR;

  return <SessionProgress error={error} onRetry={() => dispatch(accountLoadRetried())} />;
}
