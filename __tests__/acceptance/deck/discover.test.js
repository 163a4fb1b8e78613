import { getListId } from "@backrow/domain/paths";
import { waitFor } from "@testing-library/react-native";
import { selectPendingMutations } from "../../../store/outboxSlice";
import { readAdminCollection, readAdminDocument } from "../../support";
import {
  applyFilterControl,
  attemptSwipe,
  findCardElement,
  pressControl,
  renderDiscover,
  swipeTopCard,
} from "../../support/discover";
import { createServerUser, readListTitleIds, setSwipeCount } from "../../support/library";

function waitForSync(app) {
  return waitFor(() => expect(selectPendingMutations(app.store.getState())).toEqual([]));
}

test("acceptance 1: a right swipe adds the title to Want to Watch", async () => {
  const app = await renderDiscover(await createServerUser());

  const card = await swipeTopCard(app, "right");
  await pressControl(app, "Lists", "tab");
  await pressControl(app, "Want to Watch");

  expect(await app.findByRole("button", { name: card.name })).toBeOnTheScreen();
});

test("acceptance 1: Undo removes the title from Want to Watch", async () => {
  const user = await createServerUser();
  const app = await renderDiscover(user);
  const card = await swipeTopCard(app, "right");

  await pressControl(app, "Undo");
  await findCardElement(app, card);
  await pressControl(app, "Lists", "tab");
  await waitForSync(app);

  expect(await app.findByRole("button", { name: "Want to Watch" })).toHaveTextContent(/Empty/);
  expect(await readListTitleIds(getListId(user.uid, "want"))).toEqual([]);
});

test("acceptance 2: the swipe after the 100th shows the upgrade prompt and is not recorded", async () => {
  const user = await createServerUser();
  await setSwipeCount(user, 99);
  const app = await renderDiscover(user);

  const card = await swipeTopCard(app, "right");
  attemptSwipe(app, "right");

  expect(
    await app.findByRole("header", { name: "You've used today's 100 swipes" }),
  ).toBeOnTheScreen();
  await waitForSync(app);
  expect(await readAdminCollection("swipes", { userId: user.uid })).toMatchObject([
    { titleId: card.id },
  ]);
});

async function favoriteHorrorCards() {
  const user = await createServerUser({ genres: ["Comedy", "Drama"] });
  const app = await renderDiscover(user);
  await applyFilterControl(app, "Horror", "checkbox");
  await swipeTopCard(app, "up");
  await swipeTopCard(app, "up");
  await swipeTopCard(app, "up");
  return { user, app };
}

test("acceptance 3: three horror favorites raise the horror weight by 6", async () => {
  const { user, app } = await favoriteHorrorCards();

  await waitForSync(app);

  expect((await readAdminDocument(`tasteProfiles/${user.uid}`)).genreWeights.Horror).toBe(6);
});

test("acceptance 3: after three horror favorites, most of the next ten cards are horror", async () => {
  const { app } = await favoriteHorrorCards();
  await applyFilterControl(app, "Reset", "button");

  const cards = [];
  while (cards.length < 10) {
    cards.push(await swipeTopCard(app, "left"));
  }

  expect(cards.filter(({ genres }) => genres.includes("Horror")).length).toBeGreaterThan(5);
});
