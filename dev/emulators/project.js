/** The "demo-" prefix keeps the Firebase tools from contacting any real project. */
export const PROJECT_ID = "demo-backrow";

export const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: "demo-key", appId: "demo-app" };

// The last two digits differ, so offsets that are multiples of 100 never share a port.
export const BASE_PORTS = {
  metro: 8081,
  posters: 8082,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  inspector: 9229,
  eventarc: 9298,
  tasks: 9496,
  hub: 4410,
  logging: 4520,
};

export function getPorts(offset = Number(process.env.PORT_OFFSET ?? 0)) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  );
}
