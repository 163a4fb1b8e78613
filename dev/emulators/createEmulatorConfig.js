import path from "node:path";
import { ROOT_DIRECTORY } from "../scripts/directories.js";

const LOOPBACK_HOST = "127.0.0.1";

/** Returns the content of a firebase.json in directory. Only what a phone needs listens on host. */
export function createEmulatorConfig({ directory, host, ports, functionsSource }) {
  return {
    firestore: { rules: "firestore.rules" },
    functions: { source: path.relative(directory, path.join(ROOT_DIRECTORY, functionsSource)) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
    },
  };
}
