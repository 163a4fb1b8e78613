import { act } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

/** Pulls the topmost screen. A RefreshControl has no role, so it is found by its type. */
export function pullToRefresh(app) {
  return act(() => app.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}
