import { randomInt } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { WhereToWatch } from "../../../components/title/WhereToWatch";
import { adminFirestore, createTestUser } from "../../support";
import { renderWithStore } from "../../support/renderWithStore";

/** Renders a title that only New Zealand offers: on MUBI, and to rent on Prime Video. */
async function renderWhereToWatch(userFields) {
  const titleId = `tvm:${randomInt(1e9, 1e10)}`;
  await adminFirestore.doc(`availability/${titleId}_NZ`).set({
    titleId,
    country: "NZ",
    services: [
      { serviceId: "mubi", kind: "subscription" },
      { serviceId: "prime-video", kind: "rent" },
    ],
    sourceNames: ["Test"],
    updatedAt: Date.parse("2027-01-02"),
  });
  await renderWithStore(<WhereToWatch titleId={titleId} />, {
    user: await createTestUser(userFields),
  });
}

test("flags a service that the user subscribes to", async () => {
  await renderWhereToWatch({ country: "NZ", services: ["mubi"] });

  expect(await screen.findByText("You have it")).toBeOnTheScreen();
});

test("does not flag a rental from the user's service", async () => {
  await renderWhereToWatch({ country: "NZ", services: ["prime-video"] });

  await screen.findByText("Rent");
  expect(screen.queryByText("You have it")).not.toBeOnTheScreen();
});

test("shows the data's date and source", async () => {
  await renderWhereToWatch({ country: "NZ" });

  expect(await screen.findByText("As of Jan 2, 2027 · Source: Test")).toBeOnTheScreen();
});

test("shows that availability is unknown in another country", async () => {
  await renderWhereToWatch({ country: "US" });

  expect(await screen.findByText("Availability unknown")).toBeOnTheScreen();
});
