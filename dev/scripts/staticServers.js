import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import serveStatic from "serve-static";
import { getPorts } from "../emulators/project.js";
import { assertPortIsFree } from "./prerequisites.js";

/** Serves directory until the command exits. A path without a file gets index.html, if it exists. */
export async function startStaticServer({ directory, portName, host = "127.0.0.1" }) {
  const port = getPorts()[portName];
  await assertPortIsFree(portName, port);
  const serveFile = serveStatic(directory);
  const server = http.createServer((request, response) => {
    serveFile(request, response, () => {
      request.url = "/index.html";
      serveFile(request, response, () => response.writeHead(404).end());
    });
  });
  await once(server.listen(port, host), "listening");
  return port;
}

/**
 * Serves the posters of CATALOG_DIRECTORY, if it is set, and sets POSTER_BASE_URL for the catalog
 * loader. publicHost is the address at which clients reach host.
 */
export async function startPosterServer({ host = "127.0.0.1", publicHost = host } = {}) {
  if (!process.env.CATALOG_DIRECTORY) return;
  const directory = path.join(process.env.CATALOG_DIRECTORY, "posters");
  const port = await startStaticServer({ directory, portName: "posters", host });
  process.env.POSTER_BASE_URL = `http://${publicHost}:${port}`;
}
