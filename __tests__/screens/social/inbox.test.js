import { getListPath } from "@backrow/domain/paths";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { sendListInvite } from "../../../dev/seed/socialActions";
import { createTestContext, createTestUser, waitUntil } from "../../support";
import { applyMutations, createCustomList, createServerUser } from "../../support/library";
import { renderApp } from "../../support/renderApp";
import { createSocialFixtures } from "../../support/social";

const context = createTestContext();
const { addComment, addEvent, addFollow, readDocument, readInbox } = createSocialFixtures(context);

let user, friend;

beforeEach(async () => {
  user = await createTestUser();
  friend = await createServerUser({ displayName: "Ada" });
  await addFollow(friend, user);
});

test("the bell counts unread notifications", async () => {
  const app = await renderApp({ user, path: "feed" });

  expect(
    await app.findByRole("button", { name: "Inbox", value: { text: "1 new" } }),
  ).toBeOnTheScreen();
});

test("opening the inbox marks its notifications read", async () => {
  const app = await renderApp({ user, path: "inbox" });

  await app.findByRole("button", { name: "Ada followed you" });
  await waitUntil(async () => (await readInbox(user))[0].isRead);
});

describe("a list invite", () => {
  let app, listId, acceptButton;

  beforeEach(async () => {
    listId = await createCustomList(friend, { name: "Classics", visibility: "collaborative" });
    await sendListInvite(context, friend, { listId, invitee: user });
    app = await renderApp({ user, path: "inbox" });
    acceptButton = await app.findByRole("button", { name: "Accept invite to Classics" });
  });

  test("makes the user a member when accepted", async () => {
    fireEvent.press(acceptButton);

    await app.findByText("Joined");
    expect((await readDocument(getListPath(listId))).memberIds).toContain(user.uid);
  });

  test("can be declined", async () => {
    fireEvent.press(app.getByRole("button", { name: "Decline invite to Classics" }));

    expect(await app.findByText("Declined")).toBeOnTheScreen();
  });

  test("disappears when its list is deleted", async () => {
    await applyMutations(friend, [{ type: "deleteList", listId }]);

    await waitFor(() => expect(app.queryByText("Accept")).toBeNull());
  });
});

describe("push", () => {
  test("asks for no permission at start-up", async () => {
    const app = await renderApp({ user, path: "inbox" });

    await app.findByRole("button", { name: "Follow Ada" });
    expect(app.services.push.permissionRequests).toEqual([]);
  });

  test("asks for permission at the first follow", async () => {
    const app = await renderApp({ user, path: "inbox" });

    fireEvent.press(await app.findByRole("button", { name: "Follow Ada" }));

    await waitUntil(() => app.services.push.permissionRequests.length === 1);
  });

  test("opens the thread of a tapped comment notification", async () => {
    const event = await addEvent(user);
    await addComment(event, friend, "Great pick");
    const app = await renderApp({ user, path: "feed" });
    await app.findByRole("header", { name: "Feed" });

    act(() =>
      app.services.push.emitMessage({
        data: { type: "comment", activityId: event.id },
        isOpened: true,
      }),
    );

    expect(await app.findByText("Great pick")).toBeOnTheScreen();
  });
});
