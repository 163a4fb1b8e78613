import { readdir } from "node:fs/promises";
import path from "node:path";
import { CommandError } from "../scripts/runCommand.js";

const SCENES_URL = new URL("scenes/", import.meta.url);

async function loadSceneFile(fileName) {
  const { scenes } = await import(new URL(fileName, SCENES_URL));
  const featureName = path.basename(fileName, ".js");
  return Object.entries(scenes).map(([name, scene]) => ({ ...scene, name, featureName }));
}

/** Returns the scenes whose own name or file name is in names, or all of them if names is empty. */
export async function loadScenes(names) {
  const scenes = (await Promise.all((await readdir(SCENES_URL)).map(loadSceneFile))).flat();
  if (names.length === 0) return scenes;

  return names.flatMap((name) => {
    const matches = scenes.filter((scene) => [scene.name, scene.featureName].includes(name));
    if (matches.length === 0) {
      throw new CommandError(`No scene or scene file is named "${name}".`);
    }
    return matches;
  });
}
