import { useEffect, useRef, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { spacing } from "../../theme";
import { ToastCard } from "./ToastCard";
import { addToastHost, presentToast } from "./toast";

const TOAST_CONFIG = {
  card: ({ isVisible, props: { toast }, hide }) =>
    isVisible && <ToastCard key={toast.expiresAt} toast={toast} onHide={hide} />,
};

/** Displays toasts. When a sheet's host unmounts, its visible toast moves to the host below. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const visibleToastRef = useRef(null);

  useEffect(() => {
    const removeHost = addToastHost((newToast) => {
      visibleToastRef.current = newToast;
      setToast(newToast);
    });
    return () => {
      removeHost();
      if (visibleToastRef.current) {
        presentToast(visibleToastRef.current);
      }
    };
  }, []);

  // Toast.show targets the instance that rendered last, so the call follows this host's render.
  useEffect(() => {
    if (toast) {
      Toast.show({ props: { toast }, visibilityTime: toast.expiresAt - Date.now() });
    }
  }, [toast]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      topOffset={insets.top + spacing.xs}
      onHide={() => {
        visibleToastRef.current = null;
      }}
    />
  );
}
