import { SWIPE_ACTIONS, createGenreWeights, updateGenreWeights } from "@backrow/domain/taste";
import { isEqual, sumBy } from "es-toolkit";
import * as fc from "fast-check";
import { selectGenreWeights } from "../../../store/accountSelectors";
import {
  addListItem,
  deleteReview,
  removeListItem,
  saveReview,
  swipeTitle,
  undoSwipe,
} from "../../../store/libraryActions";
import {
  createTestContext,
  createTestUser,
  readAdminCollection,
  readAdminDocument,
  waitUntil,
} from "../../support";
import { createTestDevice } from "../../support/createTestDevice";
import { createCustomList } from "../../support/library";
import { waitForEmptyOutbox } from "../../support/sync";

// A short undo window lets batches, faults and restarts interleave within each run.
jest.mock("@backrow/domain/mutations/schema", () => ({
  ...jest.requireActual("@backrow/domain/mutations/schema"),
  UNDO_WINDOW_MS: 30,
}));

const TITLES_PER_DEVICE = 3;
const FAULTS = ["dropRequest", "dropResponse", "duplicateRequest", "serverError"];

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    "swipe",
    "undo",
    "add",
    "remove",
    "review",
    "deleteReview",
    "sharedReview",
    "fault",
    "restart",
    "disconnect",
    "sync",
  ),
  deviceIndex: fc.nat(1),
  titleIndex: fc.nat(TITLES_PER_DEVICE - 1),
  action: fc.constantFrom(...SWIPE_ACTIONS),
  stars: fc.integer({ min: 1, max: 5 }),
  faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 1, maxLength: 2 }),
});

/**
 * Performs one step and records its effect in model. Each device has titles of its own, so the model
 * does not depend on the order in which the server receives the two outboxes. Both edit sharedTitle.
 */
async function runStep(step, { devices, titles, sharedTitle, listId, model }) {
  const device = devices[step.deviceIndex];
  const { dispatch } = device.store;
  const title = titles[step.deviceIndex * TITLES_PER_DEVICE + step.titleIndex];
  const swipe = { title, action: step.action };
  const review = { stars: step.stars, text: "", hasSpoiler: false };

  switch (step.type) {
    case "swipe":
    case "undo": {
      const mutationId = await dispatch(swipeTitle(swipe));
      const isUndone = step.type === "undo" && (await dispatch(undoSwipe(mutationId)));
      return isUndone || model.swipes.push(swipe);
    }
    case "add":
      model.listedTitleIds.add(title.id);
      return dispatch(addListItem({ listId, title }));
    case "remove":
      model.listedTitleIds.delete(title.id);
      return dispatch(removeListItem({ listId, titleId: title.id }));
    case "review":
      model.starsByTitleId.set(title.id, step.stars);
      return dispatch(saveReview({ title, ...review }));
    case "deleteReview":
      model.starsByTitleId.delete(title.id);
      return dispatch(deleteReview({ titleId: title.id }));
    case "sharedReview":
      return dispatch(saveReview({ title: sharedTitle, ...review }));
    case "fault":
      return device.setFaults("syncMutations", [...step.faults]);
    case "restart":
      return device.restart();
    case "disconnect":
      return device.setOnline(false);
    default:
      return drainOutbox(device);
  }
}

async function drainOutbox(device) {
  await device.setOnline(true);
  await waitForEmptyOutbox(device);
}

function describeDocuments(documents) {
  return documents
    .map(({ id, listId, position, action, stars }) =>
      [listId, id, position, action, stars].join(" "),
    )
    .sort();
}

async function readDeviceState({ services, store }) {
  const rows = await services.database.readRows(
    "SELECT data FROM documents WHERE title_id IS NOT NULL",
  );
  return {
    documents: describeDocuments(rows.map((row) => JSON.parse(row.data))),
    genreWeights: selectGenreWeights(store.getState()),
  };
}

async function readServerState({ uid: userId }, listId) {
  const [swipes, reviews, entries] = await Promise.all(
    ["swipes", "reviews", "watchEntries"].map((name) => readAdminCollection(name, { userId })),
  );
  const [items, ...systemItems] = await Promise.all(
    [listId, `${userId}_want`, `${userId}_favorites`].map((id) =>
      readAdminCollection(`lists/${id}/items`),
    ),
  );
  const { genreWeights } = await readAdminDocument(`tasteProfiles/${userId}`);
  const usage = await readAdminDocument(`usage/${userId}`);
  return {
    items,
    reviews,
    swipeCount: sumBy(usage.swipes, (period) => period.count),
    replica: {
      documents: describeDocuments([swipes, reviews, entries, items, ...systemItems].flat()),
      genreWeights,
    },
  };
}

async function createScenario() {
  const user = await createTestUser({ isLibraryPublic: false });
  const listId = await createCustomList(user);
  const [sharedTitle, ...titles] = (await createTestContext().catalog.getIndex()).titles;
  const devices = [await createTestDevice({ user }), await createTestDevice({ user })];
  const model = { swipes: [], listedTitleIds: new Set(), starsByTitleId: new Map() };
  return { user, listId, sharedTitle, titles, devices, model };
}

test("two devices converge to the server under faults, with no edit lost or doubled", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      const scenario = await createScenario();
      const { user, listId, sharedTitle, devices, model } = scenario;

      for (const step of steps) {
        await runStep(step, scenario);
      }
      await Promise.all(devices.map(drainOutbox));

      const server = await readServerState(user, listId);
      const modelledReviews = server.reviews.filter(({ titleId }) => titleId !== sharedTitle.id);
      expect(server.swipeCount).toBe(model.swipes.length);
      expect(new Set(server.items.map((item) => item.titleId))).toEqual(model.listedTitleIds);
      expect(new Map(modelledReviews.map(({ titleId, stars }) => [titleId, stars]))).toEqual(
        model.starsByTitleId,
      );
      expect(server.replica.genreWeights).toEqual(
        model.swipes.reduce(
          (weights, { title, action }) => updateGenreWeights(weights, title.genres, action),
          createGenreWeights(user.genres),
        ),
      );
      for (const device of devices) {
        await waitUntil(async () => isEqual(await readDeviceState(device), server.replica));
        await device.stop();
      }
    },
  );

  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 1),
    numRuns: 8,
    endOnFailure: true,
  });
}, 300_000);
