import { getQuotaPeriod } from "../../../functions/common/quota.js";

const POOL_URL_PATTERN = "**/api-getDeckPool";

const DRAG_OFFSETS = {
  save: { x: 125, y: 10 },
  skip: { x: -125, y: 10 },
  favorite: { x: 0, y: -125 },
  watched: { x: 0, y: 125 },
};

const LONG_CARD_FIELDS = {
  name: "Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb",
  genres: ["Comedy", "Adventure", "Documentary", "Biography", "Thriller", "War"],
  serviceIds: ["netflix", "hulu", "peacock"],
  reason: { type: "favorite", name: "The Lord of the Rings: The Fellowship of the Ring" },
};

function setSwipeCount({ context, user }, count) {
  const at = context.getNow();
  const period = getQuotaPeriod({ usage: { swipes: [] }, quotaName: "swipes", user, at });
  return context.firestore.doc(`usage/${user.uid}`).update({ swipes: [{ ...period, count }] });
}

export const scenes = {
  deck: {
    async run({ page, capture, press, waitForText }) {
      await waitForText("Swipe in any direction");
      await capture("discover-hint");
      await press("Got it");
      await capture("discover");

      const { width, height } = page.viewportSize();
      const moveMouse = ({ x, y }) => page.mouse.move(width / 2 + x, height / 2 + y, { steps: 30 });
      await moveMouse({ x: 0, y: 0 });
      await page.mouse.down();
      for (const [name, offset] of Object.entries(DRAG_OFFSETS)) {
        await moveMouse(offset);
        await capture(`discover-drag-${name}`);
      }
    },
  },
  "deck-ad": {
    user: { genres: ["Horror", "Sci-Fi"] },
    setup: (server) => setSwipeCount(server, 9),
    async run({ capture, press, waitForText, setOnline }) {
      await press("Favorite");
      await waitForText("90 swipes left");
      await capture("discover-ad");
      await setOnline(false);
      await capture("discover-ad-offline");
      await press("Save");
      await capture("discover-offline");
    },
  },
  "deck-limit": {
    user: {},
    setup: (server) => setSwipeCount(server, 100),
    async run({ capture, press, waitForText }) {
      await press("Save");
      await waitForText("Upgrade to Pro");
      await capture("discover-limit");
    },
  },
  "deck-filter": {
    user: {},
    async run({ page, capture, press, waitForText, setOnline }) {
      await press("Filters");
      await capture("discover-filter");
      await press("Western", "checkbox");
      await press("Korean", "radio");
      await page.getByRole("slider", { name: "Earliest year" }).hover();
      await page.mouse.down();
      await page.mouse.move(200, 400, { steps: 8 });
      await page.mouse.up();
      await capture("discover-filter-end");
      await press("Show titles");
      await waitForText("No more matches");
      await capture("discover-no-matches");
      await setOnline(false);
      await waitForText("No more cards offline");
      await capture("discover-offline-empty");
    },
  },
  "deck-pro": {
    user: "theo",
    async run({ capture, press }) {
      await press("Got it");
      await press("Filters");
      await press("Netflix", "checkbox");
      await capture("discover-filter-pro");
      await press("Show titles");
      await capture("discover-pro");
    },
  },
  "deck-long-text": {
    user: {},
    async run({ page, capture, press, waitForText }) {
      await press("Got it");
      await page.route(POOL_URL_PATTERN, async (route) => {
        const { result } = await (await route.fetch()).json();
        const cards = result.cards.map((card) => ({ ...card, ...LONG_CARD_FIELDS }));
        await route.fulfill({ json: { result: { cards } } });
      });
      await press("Filters");
      await press("Comedy", "checkbox");
      await press("Show titles");
      await waitForText(LONG_CARD_FIELDS.name);
      await capture("discover-long-text");
    },
  },
  "deck-error": {
    user: {},
    async run({ page, capture, press, waitForText }) {
      await press("Got it");
      const pendingRoute = new Promise((resolve) => page.route(POOL_URL_PATTERN, resolve));
      await press("Filters");
      await press("Turkish", "radio");
      await press("Western", "checkbox");
      await press("Show titles");
      await capture("discover-loading");
      await (await pendingRoute).fulfill({ status: 500, json: { error: { status: "INTERNAL" } } });
      await waitForText("Try again");
      await capture("discover-error");

      await page.route(POOL_URL_PATTERN, (route) =>
        route.fulfill({ json: { result: { cards: [] } } }),
      );
      await press("Try again");
      await press("Change filters");
      await press("Reset");
      await press("Show titles");
      await waitForText("You're all caught up");
      await capture("discover-finished");
    },
  },
};
