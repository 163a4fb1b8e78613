import { useRef } from "react";

/**
 * Closes a sheet and runs an action after it has gone, because iOS presents nothing while a modal
 * is closing. Pass `onClosed` to the sheet.
 */
export function useDeferredAction(onClose) {
  const actionRef = useRef(null);

  function closeThenRun(action) {
    actionRef.current = action;
    onClose();
  }

  function onClosed() {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }

  return { closeThenRun, onClosed };
}
