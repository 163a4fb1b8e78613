import {
  deleteComment,
  deleteEventComments,
  syncComment,
} from "../../../functions/social/comments.js";
import { createSocialFixtures, createTriggerlessContext } from "../../support/social.js";

const context = createTriggerlessContext();
const {
  addComment,
  addEvent,
  createAccounts,
  deleteDocument,
  readCollection,
  readDocument,
  readInbox,
} = createSocialFixtures(context);

let owner, author, event;

beforeEach(async () => {
  [owner, author] = await createAccounts(2);
  event = await addEvent(owner);
});

function deliverComment(comment) {
  return syncComment(context, { activityId: comment.activityId, commentId: comment.id });
}

describe("syncComment", () => {
  test("counts a comment once when delivered twice", async () => {
    const comment = await addComment(event, author);

    await deliverComment(comment);
    await deliverComment(comment);

    expect(await readDocument(event.path)).toMatchObject({ commentCount: 1 });
  });

  test("notifies the event's owner", async () => {
    await deliverComment(await addComment(event, author, "So tense"));

    expect(await readInbox(owner)).toMatchObject([
      { type: "comment", activityId: event.id, text: "So tense" },
    ]);
  });

  test("notifies an earlier commenter of a reply", async () => {
    await addComment(event, author, "Worth it?");

    await deliverComment(await addComment(event, owner, "Yes"));

    expect(await readInbox(author)).toMatchObject([{ type: "comment", text: "Yes" }]);
  });

  test("does not notify an owner of their own comment", async () => {
    await deliverComment(await addComment(event, owner));

    expect(await readInbox(owner)).toEqual([]);
  });

  test("deletes a deleted comment's notification", async () => {
    const comment = await addComment(event, author);
    await deliverComment(comment);
    await deleteDocument(comment.path);

    await deliverComment(comment);

    expect(await readInbox(owner)).toEqual([]);
  });

  test("does not restore a deleted event", async () => {
    const comment = await addComment(event, author);
    await deleteDocument(event.path);

    await deliverComment(comment);

    expect(await readDocument(event.path)).toBeNull();
  });
});

describe("deleteEventComments", () => {
  test("deletes a deleted event's comments", async () => {
    await addComment(event, author);
    await deleteDocument(event.path);

    await deleteEventComments(context, { activityId: event.id });

    expect(await readCollection(`${event.path}/comments`)).toEqual([]);
  });

  test("keeps only the comments written since the event was created again", async () => {
    await addComment(event, author, "Before");
    await deleteDocument(event.path);
    await addEvent(owner, { id: event.id });
    await addComment(event, author, "After");

    await deleteEventComments(context, { activityId: event.id });

    expect(await readCollection(`${event.path}/comments`)).toMatchObject([{ text: "After" }]);
  });
});

describe("deleteComment", () => {
  test("lets the event's owner delete another user's comment", async () => {
    const comment = await addComment(event, author);

    await deleteComment(context, {
      userId: owner.uid,
      input: { activityId: event.id, commentId: comment.id },
    });

    expect(await readDocument(comment.path)).toBeNull();
  });

  test("refuses a user who does not own the event", async () => {
    const comment = await addComment(event, owner);

    const deletion = deleteComment(context, {
      userId: author.uid,
      input: { activityId: event.id, commentId: comment.id },
    });

    await expect(deletion).rejects.toMatchObject({ code: "activity-not-found" });
  });
});
