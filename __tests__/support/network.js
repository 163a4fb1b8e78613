import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";
import { PROJECT_ID, getPorts } from "../../dev/emulators/project.js";
import { addCleanup } from "./cleanup.js";

const CALLABLE_PATTERN = new RegExp(`^/${PROJECT_ID}/[^/]+/api-(\\w+)`);

/** Each takes a function that sends the request, and returns the reply to deliver, or null. */
const FAULTS = {
  none: (send) => send(),
  dropRequest: () => null,
  dropResponse: (send) => send().then(() => null),
  duplicateRequest: (send) => send().then(send),
  serverError: () => ({
    statusCode: 500,
    body: '{"error":{"status":"INTERNAL","message":"INTERNAL"}}',
  }),
};

async function forwardRequest({ method, url, headers }, body, port) {
  const request = http.request({
    host: "127.0.0.1",
    port,
    method,
    path: url,
    headers,
    agent: false,
  });
  const [response] = await once(request.end(body), "response");
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  };
}

/**
 * Returns one device's network: its connectivity service, and a proxy in front of the Auth and
 * Functions emulators that can fail. The app itself takes Firestore offline with connectivity.
 */
export async function createTestNetwork() {
  const listeners = new Set();
  const pendingFaults = {};
  const calls = [];
  let isOnline = true;

  async function getReply(request) {
    const body = await buffer(request);
    const name = request.url.match(CALLABLE_PATTERN)?.[1];
    if (!isOnline) return null;
    if (!name) return forwardRequest(request, body, getPorts().auth);

    calls.push({ name, input: JSON.parse(body).data });
    const applyFault = FAULTS[pendingFaults[name]?.shift() ?? "none"];
    return applyFault(() => forwardRequest(request, body, getPorts().functions));
  }

  const server = http.createServer(async (request, response) => {
    // A failure on either side of the proxy reaches the app as a broken connection.
    const reply = await getReply(request).catch(() => null);
    if (reply && isOnline) {
      response
        .writeHead(reply.statusCode, { ...reply.headers, connection: "close" })
        .end(reply.body);
    } else {
      response.destroy();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => server.close().closeAllConnections());
  const { port } = server.address();

  return {
    ports: { ...getPorts(), auth: port, functions: port },
    calls,
    checkIsOnline: () => isOnline,
    connectivity: {
      subscribe(onChange) {
        listeners.add(onChange);
        onChange(isOnline);
        return () => listeners.delete(onChange);
      },
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((onChange) => onChange(isOnline));
    },
    /** Applies faults, which are keys of FAULTS, to the next calls of the callable, in order. */
    setFaults(name, faults) {
      pendingFaults[name] = [...faults];
    },
    closeConnections: () => server.closeAllConnections(),
  };
}
