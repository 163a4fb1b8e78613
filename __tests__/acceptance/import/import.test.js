import { fireEvent } from "@testing-library/react-native";
import { readEntries } from "../../support/imports";
import { createFakeFiles } from "../../support/importFiles";
import { createServerUser } from "../../support/library";
import { renderApp } from "../../support/renderApp";

const TEN_ROWS = [
  "Title,Year,Date",
  "Heat,1995,2024-01-14",
  "Alien,1979,2024-01-15",
  "Our Wedding Video,2021,2024-01-16",
  "Jaws,1975,2024-01-17",
  "The Matrix,1999,2024-01-18",
  "Inception,2010,2024-01-19",
  "Parasite,2019,2024-01-20",
  "School Play Recording,2018,2024-01-21",
  "Knives Out,2019,2024-01-22",
  "Get Out,2017,2024-01-23",
];

test("acceptance 11: 10 rows with 2 unknown titles give 8 matches, 8 entries and 2 listed rows", async () => {
  const user = await createServerUser();
  const app = await renderApp({ user, path: "import", files: createFakeFiles(TEN_ROWS) });

  fireEvent.press(await app.findByRole("button", { name: "Choose a file" }));
  fireEvent.press(await app.findByRole("button", { name: "Continue" }));
  fireEvent.press(await app.findByRole("button", { name: "Import" }));

  await app.findByText("Import summary");
  expect(app.getByText("8 of 10 rows matched")).toBeOnTheScreen();
  expect(app.getByLabelText("8 watch entries")).toBeOnTheScreen();
  expect(await app.findByText("Our Wedding Video (2021)")).toBeOnTheScreen();
  expect(await app.findByText("School Play Recording (2018)")).toBeOnTheScreen();
  expect(await readEntries(user)).toHaveLength(8);
});
