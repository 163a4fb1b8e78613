// The emulator sometimes corrupts a gRPC listen stream (firebase/firebase-tools#8654). The SDK reads
// that as RESOURCE_EXHAUSTED and waits a minute to reconnect, which this module cuts short.
import { onLog } from "firebase/app";
import { disableNetwork, enableNetwork } from "firebase/firestore";

/** Maps each open Firestore client to a function that tells whether its device is online. */
export const onlineChecksByFirestore = new Map();

function reconnectOnlineClients() {
  for (const [firestore, checkIsOnline] of onlineChecksByFirestore) {
    if (checkIsOnline()) {
      disableNetwork(firestore);
      enableNetwork(firestore);
    }
  }
}

onLog(({ message }) => {
  if (message.includes("Using maximum backoff delay")) {
    reconnectOnlineClients();
  }
});
