import { selectSessionStatus } from "../../store/accountSlice.js";
import { api } from "../../store/api.js";
import { createStore } from "../../store/createStore.js";
import { startApp } from "../../store/startApp.js";
import { addCleanup } from "./cleanup.js";
import { createTestPhone } from "./createTestPhone.js";
import { waitUntil } from "./waitUntil.js";

async function checkIsLoaded({ store, services }) {
  const status = selectSessionStatus(store.getState());
  if (status !== "ready") return status !== "loading";
  return (await services.database.readRows("SELECT 1 FROM lists")).length > 0;
}

/**
 * Runs the app's store and services without React, signed in as user if one is given. Resolves
 * when the session and its lists have loaded. restart() replaces `store` and `services`.
 */
export async function createTestDevice({ user, ...serviceOverrides } = {}) {
  const phone = await createTestPhone({ user, serviceOverrides });
  const { setOnline, setFaults, calls } = phone.network;
  const device = { setOnline, setFaults, calls, restart, stop };
  let stopApp = null;

  async function start() {
    device.services = await phone.openServices();
    device.store = createStore(device.services);
    stopApp = device.store.dispatch(startApp());
    await waitUntil(() => checkIsLoaded(device), { intervalMs: 5 });
  }

  async function stop() {
    if (!stopApp) return;
    stopApp();
    stopApp = null;
    // Closes the live queries and cancels their cache timers.
    device.store.dispatch(api.util.resetApiState());
    await phone.closeServices();
  }

  async function restart() {
    await stop();
    await start();
  }

  addCleanup(stop);
  await start();
  return device;
}
