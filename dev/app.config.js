import { readFileSync } from "node:fs";
import path from "node:path";

/** The app's configuration without what only a native build uses, plus the browser preview. */
export default function createAppConfig({ projectRoot }) {
  const { expo } = JSON.parse(readFileSync(path.join(projectRoot, "../app.json"), "utf8"));
  const { icon, ios, android, plugins, ...config } = expo;
  return { ...config, platforms: [...config.platforms, "web"] };
}
