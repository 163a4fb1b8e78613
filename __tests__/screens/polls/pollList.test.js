import { FlashList } from "@shopify/flash-list";
import { fireEvent, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { PAGE_SIZE } from "../../../services/pages";
import { adminFirestore, createTestUser } from "../../support";
import { createServerUser } from "../../support/library";
import { createVotePoll, readPoll } from "../../support/polls";
import { renderApp } from "../../support/renderApp";

test("loads the next page of polls at the end of the list", async () => {
  const host = await createTestUser();
  const pollId = await createVotePoll({ host, invitees: [await createServerUser()] });
  const poll = await readPoll(pollId);
  await Promise.all(
    range(PAGE_SIZE).map((index) => adminFirestore.doc(`polls/${pollId}-${index}`).set(poll)),
  );
  const app = await renderApp({ user: host, path: "polls" });
  await app.findByRole("button", { name: "Same group again" });
  const list = app.UNSAFE_getByType(FlashList);

  fireEvent(list, "endReached");

  await waitFor(() => expect(list.props.data).toHaveLength(PAGE_SIZE + 1));
});
