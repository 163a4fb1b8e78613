import { buildInboxRows, getNotificationRoute } from "../../../utils/notifications.js";

test.each([
  [
    { type: "follow", actorId: "theo" },
    { name: "FriendProfile", params: { userId: "theo" } },
  ],
  [
    { type: "comment", activityId: "a" },
    { name: "Thread", params: { activityId: "a" } },
  ],
  [
    { type: "pollInvite", pollId: "p" },
    { name: "PollDetail", params: { pollId: "p" } },
  ],
  [{ type: "pollInvite", pollId: "p", status: "declined" }, null],
  [
    { type: "pollResult", pollId: "p" },
    { name: "PollDetail", params: { pollId: "p" } },
  ],
  [{ type: "listInvite", listId: "l", status: "pending" }, null],
  [
    { type: "listInvite", listId: "l", status: "accepted" },
    { name: "ListDetail", params: { listId: "l" } },
  ],
])("getNotificationRoute maps %j to %j", (notification, expectedRoute) => {
  expect(getNotificationRoute(notification)).toEqual(expectedRoute);
});

test("buildInboxRows starts each section with a heading", () => {
  const notifications = [
    { id: "a", at: new Date(2027, 0, 20, 9) },
    { id: "b", at: new Date(2027, 0, 20, 0, 1) },
    { id: "c", at: new Date(2027, 0, 19, 23, 59) },
    { id: "d", at: new Date(2027, 0, 14) },
    { id: "e", at: new Date(2027, 0, 13) },
  ];

  const rows = buildInboxRows(notifications, new Date(2027, 0, 20, 12));

  expect(rows.map((row) => row.id).join(" ")).toBe("today a b yesterday c lastWeek d earlier e");
});
