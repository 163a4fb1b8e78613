import { range } from "es-toolkit";
import { OUTLINES } from "./outlines";
import {
  createFill,
  createStroke,
  drawArc,
  drawCircle,
  drawOutline,
  drawRectangle,
  drawRepeated,
  drawSparkle,
  drawStarField,
  getPolarPoint,
} from "./shapes";

export function composeSpiral(random) {
  const drawSpiral = (direction) =>
    `M${100 - direction * 5} 116` +
    drawRepeated(8, (index) => {
      const radius = 10 + index * 10;
      return `a${radius} ${radius} 0 0 1 ${2 * radius * direction * (-1) ** index} 0`;
    });
  return [
    createStroke("accent", random.getInteger(6, 8), drawSpiral(1)),
    createStroke("light", 2.5, drawSpiral(-1)),
    createFill("light", drawCircle(100, 116, 31)),
    createFill("ink", drawOutline(OUTLINES.figure, 100, 140, 1.4)),
  ];
}

export function composeCrosshair(random) {
  return [
    createFill("mid", drawCircle(100, 116, 92), 0.3),
    createFill("ink", drawCircle(100, 116, 74)),
    createFill("accent", drawCircle(100, 116, 66)),
    createFill("light", drawCircle(100, 116, 42)),
    createStroke(
      "ink",
      1.6,
      `M100 20V82M100 150V212M4 116H66M134 116H196${drawCircle(100, 116, 54)}`,
    ),
    createFill("ink", drawOutline(OUTLINES.figure, random.getInteger(94, 106), 143, 1.6)),
  ];
}

export function composeFingerprint(random) {
  function drawRidge(index) {
    const radius = 6 + index * 8.5;
    const gapTurns = random.getInteger(-15, 15) / 100;
    const halfGapTurns = 0.7 / radius;
    return (
      drawArc(100, 102, radius, -0.25, gapTurns - halfGapTurns) +
      `${drawArc(100, 102, radius, gapTurns + halfGapTurns, 0.25)}v${random.getInteger(10, 22)}` +
      `${drawArc(100, 132, radius, 0.25, 0.75)}v${-random.getInteger(16, 30)}`
    );
  }
  const ridges = range(8).map(drawRidge);
  return [
    createStroke("accent", 4.4, ridges.slice(0, 4).join("")),
    createStroke("text", 4.4, ridges.slice(4).join("")),
  ];
}

export function composeEqualizer(random) {
  const heights = [30, 70, 110, 80, 150, 120, 70, 96, 36].map(
    (height) => height + random.getInteger(-14, 14),
  );
  const drawBars = (scale) =>
    heights
      .map((height, index) => `M${28 + index * 18} ${116 - (height * scale) / 2}v${height * scale}`)
      .join("");
  return [
    createStroke("ink", 12, drawBars(1)),
    createStroke("accent", 12, drawBars(0.62)),
    createStroke("light", 12, drawBars(0.2)),
  ];
}

export function composeTrack(random) {
  const drawLane = (radius) => `M0 ${116 - radius}H92a${radius} ${radius} 0 0 1 0 ${2 * radius}H0`;
  const runners = drawRepeated(
    4,
    (index) => `M${getPolarPoint(92, 116, 39 + index * 14, random.getInteger(4, 44) / 100)}h0.1`,
  );
  return [
    createFill("deep", drawLane(34)),
    createStroke("accent", 56, drawLane(60)),
    createStroke(
      "light",
      1.6,
      drawRepeated(5, (index) => drawLane(32 + index * 14)) + "M56 148v56M62 148v56",
    ),
    createStroke("ink", 10, runners),
  ];
}

export function composeAperture(random) {
  const offsetTurns = random.getInteger(0, 16) / 100;
  const getPoint = (distance, turns) => getPolarPoint(100, 116, distance, turns + offsetTurns);
  const drawBlade = (index) =>
    `M${getPoint(30, index / 6)}L${getPoint(78, index / 6 + 0.113)}A78 78 0 0 1 ${getPoint(78, (index + 1) / 6 + 0.113)}Z`;
  return [
    createFill("ink", drawCircle(100, 116, 86)),
    ...["accent", "mid", "light"].map((role, index) =>
      createFill(role, drawBlade(index) + drawBlade(index + 3)),
    ),
    createStroke("ink", 2.5, drawRepeated(6, drawBlade)),
    createFill("light", drawCircle(107, 109, 5)),
  ];
}

const TILE_SIZE = 56;

const TILE_SHAPES = [
  (x, y) => drawCircle(x + 28, y + 28, 21),
  (x, y) => `M${x} ${y}a56 56 0 0 1 56 56h-56Z`,
  (x, y) => `M${x} ${y + 56}a56 56 0 0 1 56 -56a56 56 0 0 1 -56 56Z`,
  (x, y) => `M${x} ${y}h56a28 28 0 0 1 -56 0ZM${x} ${y + 28}h56a28 28 0 0 1 -56 0Z`,
  (x, y) => `M${x + 56} ${y}v56h-56Z`,
];

const TILE_ROLE_PAIRS = [
  ["ink", "accent"],
  ["light", "mid"],
  ["accent", "light"],
  ["deep", "light"],
  ["mid", "ink"],
];

export function composeTiles(random) {
  const firstPairIndex = random.getInteger(0, TILE_ROLE_PAIRS.length - 1);
  return range(9).flatMap((index) => {
    const x = 16 + (index % 3) * TILE_SIZE;
    const y = 30 + Math.floor(index / 3) * TILE_SIZE;
    const [tileRole, shapeRole] =
      TILE_ROLE_PAIRS[(firstPairIndex + index) % TILE_ROLE_PAIRS.length];
    return [
      createFill(tileRole, drawRectangle(x, y, TILE_SIZE, TILE_SIZE)),
      createFill(shapeRole, random.pickItem(TILE_SHAPES)(x, y)),
    ];
  });
}

export function composeEclipse(random) {
  const offset = random.getInteger(5, 12);
  return [
    createFill("text", drawStarField(random, 214), 0.6),
    createFill("accent", drawCircle(100, 114, 96), 0.12),
    createFill("accent", drawCircle(100, 114, 80), 0.28),
    createFill("accent", drawCircle(100, 114, 65)),
    createFill("ink", drawCircle(100 - offset, 114 + offset / 2, 58)),
    createFill("light", drawSparkle(150, 84, 26)),
  ];
}
