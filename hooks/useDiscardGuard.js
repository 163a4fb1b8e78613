import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDisclosure } from "./useDisclosure";

/**
 * Intercepts every way of leaving the screen while hasUnsavedText is true. Pass `sheetProps` to
 * DiscardSheet, and call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const blockedActionRef = useRef(null);
  const canLeaveRef = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (canLeaveRef.current) {
      navigation.dispatch(data.action);
    } else {
      blockedActionRef.current = data.action;
      sheet.open();
    }
  });

  function allowLeaving() {
    canLeaveRef.current = true;
  }

  function confirmDiscard() {
    allowLeaving();
    sheet.close();
  }

  function leaveIfConfirmed() {
    if (canLeaveRef.current) {
      navigation.dispatch(blockedActionRef.current);
    }
  }

  return {
    allowLeaving,
    sheetProps: {
      isVisible: sheet.isVisible,
      onClose: sheet.close,
      onConfirm: confirmDiscard,
      onClosed: leaveIfConfirmed,
    },
  };
}
