import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ReactNativeModal } from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomClearanceContext } from "../../hooks/useBottomClearance";
import { durations, useTheme } from "../../theme";
import { ToastHost } from "./ToastHost";

/** The native window of a sheet, which needs its own gesture root, keyboard handling and toasts. */
export function SheetModal({ isVisible, onClose, onClosed, children }) {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // onModalHide fires before iOS has dismissed the view controller, and iOS drops a modal that is
  // presented during a dismissal.
  const closedProps = Platform.OS === "ios" ? { onDismiss: onClosed } : { onModalHide: onClosed };

  return (
    <ReactNativeModal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
      onModalWillShow={Keyboard.dismiss}
      {...closedProps}
      animationIn={isMotionReduced ? "fadeIn" : "slideInUp"}
      animationOut={isMotionReduced ? "fadeOut" : "slideOutDown"}
      animationInTiming={durations.sheet}
      animationOutTiming={durations.sheet}
      backdropTransitionInTiming={durations.sheet}
      backdropTransitionOutTiming={durations.sheet}
      // Screen readers stop on the default backdrop, which has no label.
      customBackdrop={<View style={[styles.fill, { backgroundColor: colors.scrim }]} />}
      backdropOpacity={0.62}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      hideModalContentWhileAnimating
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Pressable
            accessible={false}
            importantForAccessibility="no"
            onPress={onClose}
            style={styles.fill}
          />
          <BottomClearanceContext value={0}>{children}</BottomClearanceContext>
        </KeyboardAvoidingView>
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
});
