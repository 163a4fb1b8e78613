import { fireEvent, screen } from "@testing-library/react-native";
import { createTestUser } from "../../support";
import { readSyncedDocuments, renderWithHistory, tapStars } from "../../support/history";
import { HEAT_ID } from "../../support/library";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";
import { setDeviceTimeZone } from "../../support/timeZone";

// The sample availability has it on Netflix in GB.
const STRANGER_THINGS_ID = "tvm:2993";

test("acceptance 12: a subscribed service in GB has the You have it badge", async () => {
  const user = await createTestUser({ country: "GB", services: ["netflix"] });

  const app = await renderApp({ user, path: `title/${STRANGER_THINGS_ID}` });

  expect(await app.findByText("You have it")).toBeOnTheScreen();
  expect(app.getByText("United Kingdom")).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Netflix\P{L}*You have it/u);
});

test("logs and rates a named film in five taps from Discover", async () => {
  const { app, user } = await renderWithHistory("discover");

  await pressButton(app, "Search");
  fireEvent.changeText(await app.findByRole("searchbox"), "heat");
  await pressButton(app, "Heat");
  await pressButton(app, "Write review");
  await app.findByRole("adjustable", { name: "Your rating" });
  await tapStars(4.5);
  await pressButton(app, "Save review");

  await app.findByText("Review saved");
  expect(await readSyncedDocuments(app, user, "reviews")).toMatchObject([
    { titleId: HEAT_ID, stars: 4.5 },
  ]);
  expect(await readSyncedDocuments(app, user, "watchEntries")).toMatchObject([
    { titleId: HEAT_ID, isDateExact: true },
  ]);
});

test("a date logged at 23:30 in Los Angeles reads the same in Auckland", async () => {
  setDeviceTimeZone("America/Los_Angeles");
  const { app } = await renderWithHistory(`title/${HEAT_ID}`);
  const button = await app.findByRole("button", { name: "Mark watched" });
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-01-31T23:30-08:00"));
  fireEvent.press(button);
  clock.mockRestore();
  await app.findByRole("button", { name: "Jan 31, 2026" });

  setDeviceTimeZone("Pacific/Auckland");
  await app.restart({ path: "profile/diary" });

  expect(await app.findByRole("button", { name: "Heat" })).toHaveAccessibilityValue({
    text: "Jan 31, 2026",
  });
});
