import { createAccount } from "../createAccount.js";

export async function seedUsers(context, { users }) {
  await Promise.all(Object.values(users).map((user) => createAccount(context, user)));
}
