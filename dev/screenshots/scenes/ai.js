import { askAi } from "../../../functions/ai/askAi.js";
import { setUsedCount } from "../../seed/setUsedCount.js";

const ACCOUNT = { genres: ["Sci-Fi", "Comedy"], services: ["netflix", "prime-video"] };
const PAST_PROMPTS = [
  "A heist movie with a great cast",
  "A mystery series to binge this weekend, nothing scary",
];

async function addPastRequests({ context, user }) {
  const consent = { hasAiConsent: true };
  await context.firestore.doc(`users/${user.uid}`).update(consent);
  for (const [index, prompt] of PAST_PROMPTS.entries()) {
    await askAi(context, {
      userId: user.uid,
      user: consent,
      input: { prompt, requestId: `past-${index}` },
    });
  }
}

function rejectRequest(route, code) {
  return route.fulfill({
    status: 400,
    headers: { "access-control-allow-origin": "*" },
    json: { error: { status: "FAILED_PRECONDITION", message: code, details: { code } } },
  });
}

export const scenes = {
  "ai-first-request": {
    user: ACCOUNT,
    path: "/ask",
    async run({ capture, press, waitForText }) {
      await waitForText("5 of 5 left today");
      await capture("ai-empty");
      await press("Twisty");
      await press("Find my picks");
      await waitForText("Before you ask");
      await capture("ai-consent");
      await press("Agree and ask");
      await waitForText("Add to list");
      await capture("ai-picks");
    },
  },
  "ai-recent": {
    user: ACCOUNT,
    path: "/ask",
    setup: addPastRequests,
    async run({ page, capture, context, user, waitForText, setOnline }) {
      await page.getByText(PAST_PROMPTS[0]).evaluate((element) => element.scrollIntoView());
      await capture("ai-recent");
      await page.getByText("What's the mood?").evaluate((element) => element.scrollIntoView(false));
      await setOnline(false);
      await waitForText("Needs connection");
      await capture("ai-offline");
      await setOnline(true);
      await setUsedCount(context, user, "aiRequests", 5);
      await waitForText("Upgrade to Pro");
      await capture("ai-limit");
    },
  },
  "ai-failures": {
    user: { ...ACCOUNT, isPro: true },
    path: "/ask",
    setup: addPastRequests,
    async run({ page, capture, press, waitForText }) {
      const pendingRoutes = [];
      await page.route("**/api-askAi", (route) => pendingRoutes.push(route));
      await press("Cozy");
      await press("Find my picks");
      await waitForText("Finding your picks");
      await capture("ai-loading", { isAnimated: true });
      await rejectRequest(pendingRoutes[0], "ai-no-match");
      await waitForText("No match, try rewording");
      await capture("ai-no-match");
      await page.route("**/api-askAi", (route) => rejectRequest(route, "ai-unavailable"));
      await press("Reword it");
      await page
        .getByRole("textbox")
        .fill("Something slow and strange for a long night. ".repeat(6));
      await press("Find my picks");
      await waitForText("Try again");
      await capture("ai-error");
    },
  },
};
