import http from "node:http";
import { noop } from "es-toolkit";
import XMLHttpRequest from "xhr2";

// nativeEnvironment.js sets nodeGlobals. The Node projects have the real ones already.
Object.assign(globalThis, globalThis.nodeGlobals);

// A busy worker can miss that an emulator closed an idle socket, so none is reused.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, options) => {
  const headers = new Headers(options?.headers ?? input.headers);
  headers.set("connection", "close");
  return nodeFetch(input, { ...options, headers });
};

// WebChannel sends with XMLHttpRequest, and ends a session with sendBeacon.
globalThis.XMLHttpRequest = XMLHttpRequest;
globalThis.navigator ??= {};
navigator.sendBeacon = (url) => http.request(url, { method: "POST" }).on("error", noop).end();
XMLHttpRequest.nodejsSet({ httpAgent: new http.Agent({ keepAlive: false }) });

// A closed WebChannel leaves a 45-second timer, which must not keep Jest from exiting.
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...args) => nodeSetTimeout(...args).unref();
