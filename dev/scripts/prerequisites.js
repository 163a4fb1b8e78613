import { once } from "node:events";
import { existsSync } from "node:fs";
import net from "node:net";
import path from "node:path";
import { CommandError } from "./runCommand.js";

/** Returns the path of the executable with this name on PATH, or undefined. */
export function findExecutable(name) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);
}

export function assertExecutableExists(name, remedy) {
  if (!findExecutable(name)) {
    throw new CommandError(`${name} is not on PATH. ${remedy}`);
  }
}

export async function assertPortIsFree(name, port) {
  const server = net.createServer().listen(port, "127.0.0.1");
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    throw new CommandError(
      `Port ${port} (${name}) is in use. Stop its process, or set PORT_OFFSET to another multiple of 100.`,
    );
  }
  await once(server.close(), "close");
}
