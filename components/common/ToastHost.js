import { useEffect, useRef } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { spacing } from "../../theme";
import { ToastCard } from "./ToastCard";
import { presentToast } from "./toast";

const TOAST_CONFIG = {
  card: ({ isVisible, props: { toast }, hide }) =>
    isVisible && <ToastCard key={toast.expiresAt} toast={toast} onHide={hide} />,
};

/** Displays toasts. When a sheet's host unmounts, its visible toast moves to the host below. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const visibleToastRef = useRef(null);

  useEffect(
    () => () => {
      if (visibleToastRef.current) {
        presentToast(visibleToastRef.current);
      }
    },
    [],
  );

  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      topOffset={insets.top + spacing.xs}
      onShow={({ props }) => {
        visibleToastRef.current = props.toast;
      }}
      onHide={() => {
        visibleToastRef.current = null;
      }}
    />
  );
}
