import path from "node:path";
import { parseArgs } from "node:util";
import { CommandError } from "../scripts/runCommand.js";
import { COLOR_SCHEMES } from "./variants.js";

const OPTIONS = {
  theme: { type: "string", default: "navy,light" },
  size: { type: "string", default: "390x844" },
  scale: { type: "string", default: "1" },
  "font-scale": { type: "string", default: "1" },
  "no-posters": { type: "boolean", default: false },
  out: { type: "string", default: "screenshots" },
};

function parseVariant(theme, size) {
  if (!(theme in COLOR_SCHEMES)) {
    throw new CommandError(`--theme must be navy or light, received "${theme}"`);
  }
  if (!/^\d+x\d+$/.test(size)) {
    throw new CommandError(`--size must be WIDTHxHEIGHT, received "${size}"`);
  }
  const [width, height] = size.split("x").map(Number);
  return { name: `${theme}.${size}`, theme, viewport: { width, height } };
}

function parseScale(values, name) {
  const scale = Number(values[name]);
  if (!(scale > 0)) {
    throw new CommandError(`--${name} must be a positive number, received "${values[name]}"`);
  }
  return scale;
}

export function parseOptions(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const themes = values.theme.split(",");
  const sizes = values.size.split(",");
  return {
    names: positionals,
    variants: sizes.flatMap((size) => themes.map((theme) => parseVariant(theme, size))),
    scale: parseScale(values, "scale"),
    fontScale: parseScale(values, "font-scale"),
    hasPosters: !values["no-posters"],
    outputDirectory: path.resolve(values.out),
  };
}
