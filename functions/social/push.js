import { createHash } from "node:crypto";
import { pick } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import { assertAccountExists } from "../common/callable.js";

const MAX_DEVICE_COUNT = 10;

/** The fields from which the app derives the screen that a push opens. */
const ROUTING_FIELDS = ["id", "type", "actorId", "activityId", "pollId"];

/** toggleName is a key of `notifications` in users/{uid}. */
const PUSH_TYPES = {
  listInvite: {
    toggleName: "invites",
    getText: ({ actor, subject }) => ({
      title: `${actor.displayName} invited you to a list`,
      body: subject,
    }),
  },
  pollInvite: {
    toggleName: "invites",
    getText: ({ actor, subject }) => ({
      title: `${actor.displayName} invited you to a poll`,
      body: subject,
    }),
  },
  pollResult: {
    toggleName: "pollResults",
    getText: ({ title, subject }) => ({
      title: title ? `${title.name} wins` : "A poll closed with no winner",
      body: subject,
    }),
  },
  follow: {
    toggleName: "followers",
    getText: ({ actor }) => ({
      title: "New follower",
      body: `${actor.displayName} started following you`,
    }),
  },
  comment: {
    toggleName: "comments",
    getText: ({ actor, title, text }) => ({
      title: `${actor.displayName} commented on ${title.name}`,
      body: text,
    }),
  },
};

/** An invite from a user whom the recipient does not follow reaches only the inbox. */
export function shouldPush({ notification, toggles, isFollowingActor }) {
  const { toggleName } = PUSH_TYPES[notification.type];
  return toggles[toggleName] && (toggleName !== "invites" || isFollowingActor);
}

/** Pushes notification to the user's devices. A failure is only logged, since the inbox has it. */
export async function sendPush({ firestore, pushSender }, userId, notification) {
  const devices = await firestore
    .collection("pushTokens")
    .where("userId", "==", userId)
    .orderBy("registeredAt", "desc")
    .limit(MAX_DEVICE_COUNT)
    .get();
  if (devices.empty) {
    return;
  }
  const message = {
    tokens: devices.docs.map((device) => device.get("token")),
    ...PUSH_TYPES[notification.type].getText(notification),
    data: pick(notification, ROUTING_FIELDS),
  };
  try {
    await pushSender.send(message);
  } catch (error) {
    logger.warn(`pushSender.send failed for a notification of type ${notification.type}`, error);
  }
}

/** The key is the token's hash, so a device belongs to the account that registered it last. */
function getPushTokenRef(firestore, token) {
  return firestore.doc(`pushTokens/${createHash("sha256").update(token).digest("hex")}`);
}

export async function registerPushToken({ firestore, getNow }, { userId, input: { token } }) {
  await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    assertAccountExists(user.data(), userId);
    transaction.set(getPushTokenRef(firestore, token), { userId, token, registeredAt: getNow() });
  });
}

export async function unregisterPushToken({ firestore }, { userId, input: { token } }) {
  await firestore.runTransaction(async (transaction) => {
    const device = await transaction.get(getPushTokenRef(firestore, token));
    if (device.get("userId") === userId) {
      transaction.delete(device.ref);
    }
  });
}
