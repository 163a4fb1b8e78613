import { useEffect, useRef } from "react";
import { Keyboard, Platform, ScrollView, TextInput } from "react-native";

/** The space kept below the focused input, for its error or hint. */
const INPUT_CLEARANCE = 48;

function revealFocusedInput(scrollView, content) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !content?.contains(input)) {
    return;
  }
  const viewport = scrollView.getBoundingClientRect();
  const { top, bottom } = input.getBoundingClientRect();
  // An input that is taller than the viewport keeps its top in view.
  const distance = Math.min(bottom + INPUT_CLEARANCE - viewport.bottom, top - viewport.top);
  if (distance > 0) {
    const scrollOffset = viewport.top - content.getBoundingClientRect().top;
    scrollView.scrollTo({ y: scrollOffset + distance });
  }
}

/** Keeps the focused input in view when the keyboard shrinks it, which only Android does natively. */
export function FormScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    if (Platform.OS !== "ios") return;
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      revealFocusedInput(scrollViewRef.current, contentRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
