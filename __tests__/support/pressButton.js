import { fireEvent } from "@testing-library/react-native";

/** Waits for the button with this accessible name in `app`, or in `screen`, and presses it. */
export async function pressButton(app, name) {
  fireEvent.press(await app.findByRole("button", { name }));
}
