import { useDispatch } from "react-redux";
import { showErrorToast } from "../components/common/toast";
import { signOutUser } from "../store/session";

/** Returns a function that signs out and shows a failure as a toast. */
export function useSignOut() {
  const dispatch = useDispatch();
  return () => dispatch(signOutUser()).catch(showErrorToast);
}
