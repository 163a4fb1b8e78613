import { fireEvent } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { PAGE_SIZE } from "../../../services/pages";
import { createTestUser, readAdminCollection, waitUntil } from "../../support";
import { createServerUser } from "../../support/library";
import { renderApp } from "../../support/renderApp";
import { createSocialFixtures } from "../../support/social";

const { addBlock, addComment, addEvent, deleteDocument, readDocument } = createSocialFixtures();

let user, friend;

beforeEach(async () => {
  user = await createTestUser();
  friend = await createServerUser({ displayName: "Ada" });
});

function openThread(event) {
  return renderApp({ user, path: `activity/${event.id}` });
}

async function pressEnabledButton(app, name) {
  fireEvent.press(await app.findByRole("button", { name, disabled: false }));
}

test("an author deletes their comment", async () => {
  const event = await addEvent(friend);
  const comment = await addComment(event, user);
  const app = await openThread(event);

  await pressEnabledButton(app, "Delete your comment");
  await pressEnabledButton(app, "Delete");

  await waitUntil(async () => !(await readDocument(comment.path)));
});

test("the event's owner deletes another user's comment", async () => {
  const event = await addEvent(user);
  const comment = await addComment(event, friend);
  const app = await openThread(event);

  await pressEnabledButton(app, "Options for Ada's comment");
  await pressEnabledButton(app, "Delete comment");
  await pressEnabledButton(app, "Delete");

  await waitUntil(async () => !(await readDocument(comment.path)));
});

test("a reader reports a comment", async () => {
  const event = await addEvent(friend);
  const comment = await addComment(event, friend);
  const app = await openThread(event);

  await pressEnabledButton(app, "Options for Ada's comment");
  await pressEnabledButton(app, "Report comment");
  fireEvent.press(await app.findByRole("radio", { name: "Spam or scam" }));
  await pressEnabledButton(app, "Send report");

  const report = await waitUntil(
    async () => (await readAdminCollection("reports", { reporterId: user.uid }))[0],
  );
  expect(report).toMatchObject({
    targetType: "comment",
    targetId: `${event.id}/comments/${comment.id}`,
    reason: "spam",
  });
});

test("hides a blocked user's comment", async () => {
  const event = await addEvent(user);
  await addComment(event, friend, "Rude remark");
  await addComment(event, user, "Goodbye");
  await addBlock(user, friend);

  const app = await openThread(event);

  await app.findByText("Goodbye");
  expect(app.queryByText("Rude remark")).toBeNull();
});

test("loads earlier comments on request", async () => {
  const event = await addEvent(user);
  await addComment(event, user, "First!");
  await Promise.all(range(PAGE_SIZE).map(() => addComment(event, user)));
  const app = await openThread(event);

  await pressEnabledButton(app, "Show earlier comments");

  expect(await app.findByText("First!")).toBeOnTheScreen();
});

test("keeps the text of a refused comment", async () => {
  await addBlock(friend, user);
  const app = await openThread(await addEvent(friend));
  fireEvent.changeText(await app.findByLabelText("Add a comment"), "Hello");

  await pressEnabledButton(app, "Post comment");

  await app.findByText("You can't comment on this activity.");
  expect(app.getByLabelText("Add a comment")).toHaveDisplayValue("Hello");
});

test("says so when the open event is deleted", async () => {
  const event = await addEvent(friend);
  const app = await openThread(event);
  await app.findByLabelText("Add a comment");

  await deleteDocument(event.path);

  expect(
    await app.findByRole("header", { name: "This activity isn't available" }),
  ).toBeOnTheScreen();
});

test("keeps the text that is typed while a comment is being posted", async () => {
  const app = await openThread(await addEvent(friend));
  const input = await app.findByLabelText("Add a comment");
  fireEvent.changeText(input, "First thought");
  await pressEnabledButton(app, "Post comment");

  fireEvent.changeText(input, "First thought and a second");

  expect(await app.findByDisplayValue("and a second")).toBeOnTheScreen();
});
