import { readFileSync } from "node:fs";
import path from "node:path";

/** The app's own configuration, plus the browser preview. It needs no production settings. */
export default function createAppConfig({ projectRoot }) {
  const { expo } = JSON.parse(readFileSync(path.join(projectRoot, "../app.json"), "utf8"));
  return { ...expo, platforms: [...expo.platforms, "web"] };
}
