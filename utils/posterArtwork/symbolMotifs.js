import { OUTLINES } from "./outlines";
import {
  createFill,
  createStroke,
  drawArc,
  drawCircle,
  drawOutline,
  drawRays,
  drawRepeated,
  drawSparkle,
  drawStarField,
  getPolarPoint,
} from "./shapes";

export function composePlanet(random) {
  return [
    createFill("text", drawStarField(random, 214, 40) + drawSparkle(34, 44, 8), 0.8),
    createStroke("light", 5, "M14 146A92 20 -20 0 1 186 84", 0.7),
    createFill("accent", drawCircle(100, 115, 56)),
    createFill("ink", "M139.6 75.4A56 56 0 0 1 60.4 154.6A74 74 0 0 0 139.6 75.4Z", 0.3),
    createStroke("light", 5, "M186 84A92 20 -20 0 1 14 146"),
    createFill("mid", drawCircle(random.getInteger(140, 170), 186, 11) + drawCircle(152, 38, 5)),
  ];
}

export function composeKeyhole(random) {
  const keyhole = "M80 122A38 38 0 1 1 120 122L138 200H62Z";
  return [
    createFill("light", drawRays(100, 90, random.getInteger(12, 20)), 0.1),
    createStroke("ink", 16, keyhole),
    createFill("accent", keyhole),
    createFill("light", drawCircle(100, 88, 19)),
    createFill("ink", drawOutline(OUTLINES.figure, 100, 201, 1.8)),
  ];
}

export function composeEye(random) {
  const x = random.getInteger(92, 108);
  const lashes = drawRepeated(
    28,
    (index) =>
      `M${getPolarPoint(100, 116, 58, index / 28)}L${getPolarPoint(100, 116, index % 2 === 0 ? 92 : 76, index / 28)}`,
  );
  return [
    createStroke("accent", 2.4, lashes),
    createFill("light", "M14 116Q100 36 186 116Q100 196 14 116Z"),
    createFill("deep", drawCircle(x, 116, 35)),
    createFill("accent", drawCircle(x, 116, 29)),
    createFill("ink", drawCircle(x, 116, 17)),
    createFill("light", drawCircle(x + 11, 105, 6)),
  ];
}

export function composeRecord(random) {
  const turns = random.getInteger(5, 20) / 100;
  return [
    createFill("accent", drawCircle(108, 122, 82)),
    createFill("ink", drawCircle(98, 114, 80)),
    createStroke(
      "light",
      0.6,
      drawRepeated(7, (index) => drawCircle(98, 114, 37 + index * 6)),
      0.3,
    ),
    createStroke(
      "light",
      2.4,
      drawArc(98, 114, 61, turns, turns + 0.12) + drawArc(98, 114, 55, turns + 0.5, turns + 0.62),
      0.8,
    ),
    createFill("accent", drawCircle(98, 114, 27)),
    createFill("light", drawCircle(98, 114, 4) + drawCircle(176, 34, 9)),
    createStroke("light", 4, "M176 34L168 122L142 152"),
  ];
}

export function composeHearts(random) {
  const y = random.getInteger(108, 118);
  const drawHeart = (scale) => drawOutline(OUTLINES.heart, 100, y, scale);
  return [
    createFill("mid", drawHeart(11.4), 0.3),
    createFill("deep", drawHeart(8.4)),
    createFill("mid", drawHeart(6.6)),
    createFill("accent", drawHeart(4.6)),
    createFill("light", drawHeart(2.4)),
  ];
}

export function composeUmbrella(random) {
  const rain = drawRepeated(
    44,
    () => `M${random.getInteger(4, 204)} ${random.getInteger(0, 200)}l-3 11`,
  );
  return [
    createStroke("text", 1.1, rain, 0.35),
    createStroke("text", 4, "M100 42V188a12 12 0 0 1 -24 0"),
    createFill("accent", "M25 124A75 74 0 0 1 175 124q-25 -16 -50 0q-25 -16 -50 0q-25 -16 -50 0Z"),
    createFill("light", "M100 50Q124 74 125 124q-25 -16 -50 0Q76 74 100 50Z"),
    createFill("accent", drawOutline(OUTLINES.heart, 128, 158, 1.2)),
  ];
}

export function composeLightning(random) {
  const bolt = "l-16 66h38l-84 116l18 -82h-38l44 -100z";
  return [
    createFill("mid", drawRays(100, 116, random.getInteger(10, 16)), 0.3),
    createFill("ink", drawCircle(100, 116, 70)),
    createFill("light", drawOutline(bolt, 134, 30)),
    createFill("accent", drawOutline(bolt, 128, 26)),
  ];
}

export function composeDisguise(random) {
  const lenses = drawCircle(78, 124, 16) + drawCircle(122, 124, 16);
  return [
    createFill("light", drawRays(100, 120, random.getInteger(10, 16)), 0.2),
    createFill("accent", drawCircle(100, 122, 76)),
    createFill(
      "ink",
      "M62 84C58 22 142 22 138 84Q150 86 158 80Q158 97 138 97H62Q42 97 42 80Q50 86 62 84Z",
    ),
    createFill("mid", "M62.4 74H137.6L138 84H62Z"),
    createFill("light", lenses),
    createStroke("ink", 4, `${lenses}M94 122q6 -5 12 0M72 126q6 -8 12 0M116 126q6 -8 12 0`),
    createFill(
      "ink",
      "M100 156C114 142 124 168 142 154C138 178 110 178 100 166C90 178 62 178 58 154C76 168 86 142 100 156Z",
    ),
  ];
}

export function composeSmile(random) {
  const drawConfetti = () =>
    drawRepeated(
      14,
      () =>
        `M${random.getInteger(6, 194)} ${random.getInteger(8, 206)}l${random.getInteger(-6, 6)} ${random.getInteger(2, 6)}`,
    );
  return [
    createStroke("mid", 3.5, drawConfetti()),
    createStroke("light", 3.5, drawConfetti()),
    createFill("deep", drawCircle(106, 122, 66)),
    createFill("light", drawCircle(100, 116, 66)),
    createStroke("ink", 5, "M66 102q10 -16 20 0M114 102q10 -16 20 0"),
    createFill("ink", "M60 120H140A40 40 0 0 1 60 120Z"),
    createFill("accent", "M78 153.4Q100 130 122 153.4A40 40 0 0 1 78 153.4Z"),
  ];
}

export function composeKite(random) {
  const cloudY = random.getInteger(140, 180);
  return [
    createFill(
      "light",
      drawOutline(OUTLINES.cloud, 160, cloudY, 1.7) + drawOutline(OUTLINES.cloud, 28, 62, 1.2),
      0.8,
    ),
    createStroke("text", 1.4, "M88 152C84 190 50 160 44 186S20 210 0 204"),
    createFill("accent", "M128 26L116 66L68 56ZM116 66L160 86L88 152ZM70 172l-8 -8v16l16 -16v16Z"),
    createFill("light", "M128 26L160 86L116 66Z"),
    createFill("deep", "M68 56L116 66L88 152ZM38 198l-11 -2l9 13l4 -22l9 13Z"),
  ];
}

export function composePortrait(random) {
  const profile =
    "c4 -22 26 -22 24 -48c-22 -20 -22 -74 22 -76c26 -1 38 16 37 36l9 20l-8 4v16c0 10 -10 9 -20 9c-2 20 20 20 26 39z";
  const offset = random.getInteger(10, 14);
  return [
    createFill("accent", "M24 204V104a76 76 0 0 1 152 0V204Z"),
    createFill("light", drawOutline(profile, 42 + offset, 204, 1.15)),
    createFill("ink", drawOutline(profile, 42, 204, 1.15)),
    createFill("accent", drawSparkle(94, 100, 13)),
  ];
}
