import { useSelector } from "react-redux";
import { selectIsPro, selectLimits } from "../store/accountSelectors";
import { selectProfile, selectUser, selectUserId } from "../store/accountSlice";

export function useAccount() {
  return {
    userId: useSelector(selectUserId),
    user: useSelector(selectUser),
    profile: useSelector(selectProfile),
    isPro: useSelector(selectIsPro),
    limits: useSelector(selectLimits),
  };
}
