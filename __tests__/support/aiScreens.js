import { fireEvent } from "@testing-library/react-native";

export async function submitPrompt(app, prompt) {
  fireEvent.changeText(await app.findByLabelText("Describe your mood"), prompt);
  fireEvent.press(app.getByRole("button", { name: "Find my picks" }));
}

/** Returns one button for each pick on screen. */
export function findDetailButtons(app) {
  return app.findAllByRole("button", { name: /^Details: / });
}
