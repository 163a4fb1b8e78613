import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { showToast } from "../components/common/toast";
import { refusalsShown, selectIsSyncStalled, selectRefusals } from "../store/outboxSlice";
import { getErrorMessage } from "../translations/errorMessage";

const NOTICE_DURATION_MS = 8000;

/** Tells the user when the server refused queued changes, or has been unreachable for a while. */
export function useSyncNotices() {
  const { t } = useTranslation("sync");
  const dispatch = useDispatch();
  const refusals = useSelector(selectRefusals);
  const isSyncStalled = useSelector(selectIsSyncStalled);

  useEffect(() => {
    if (refusals.length > 0) {
      const reason = [...new Set(refusals.map(getErrorMessage))].join(" ");
      showToast({
        status: "error",
        message: t("refused", { count: refusals.length, reason }),
        durationMs: NOTICE_DURATION_MS,
      });
      dispatch(refusalsShown());
    }
  }, [refusals, dispatch, t]);

  useEffect(() => {
    if (isSyncStalled) {
      showToast({ status: "warning", message: t("stalled"), durationMs: NOTICE_DURATION_MS });
    }
  }, [isSyncStalled, t]);
}
