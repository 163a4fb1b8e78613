import { OUTLINES } from "./outlines";
import {
  createFill,
  createStroke,
  drawCircle,
  drawGround,
  drawHill,
  drawOutline,
  drawRays,
  drawRectangle,
  drawRepeated,
  drawStarField,
  getPolarPoint,
} from "./shapes";

function drawRidge(random, y, height) {
  const points = drawRepeated(7, (index) => {
    const elevation =
      index % 2 === 1 ? random.getInteger(height / 2, height) : random.getInteger(0, height / 4);
    return `L${index * 38 - 14 + random.getInteger(-10, 10)} ${y - elevation}`;
  });
  return `M-30 300${points}V300Z`;
}

function drawPines(random, y, count, scale) {
  return drawRepeated(count, (index) =>
    drawOutline(
      OUTLINES.pine,
      (index * 200) / (count - 1),
      y + 1,
      (scale * random.getInteger(7, 12)) / 10,
    ),
  );
}

export function composeMountains(random) {
  const sunX = random.getInteger(118, 142);
  return [
    createFill("accent", drawCircle(sunX, 82, 54), 0.2),
    createFill("accent", drawCircle(sunX, 82, 36)),
    createFill("mid", "M-30 210L76 78L122 140L146 120L230 210V300H-30Z"),
    createFill("light", "M76 78L99 109L87 105L79 118L69 105L52 108Z"),
    createFill("ink", "M76 78L122 140L170 215H96L72 160L84 130Z", 0.2),
    createFill("deep", drawRidge(random, 206, 44)),
    createFill("ink", drawRidge(random, 226, 20)),
    createFill(
      "text",
      drawOutline(OUTLINES.bird, 36, 56) + drawOutline(OUTLINES.bird, 56, 42, 0.7),
    ),
  ];
}

export function composeSea(random) {
  const reflections = drawRepeated(6, (index) => {
    const halfWidth = 44 - index * 7;
    return `M${100 - halfWidth + random.getInteger(-6, 6)} ${161 + index * 9}h${2 * halfWidth}`;
  });
  return [
    createFill("accent", drawCircle(100, 124, 84), 0.16),
    createFill("accent", drawCircle(100, 124, 58)),
    createFill(
      "light",
      drawOutline(OUTLINES.cloud, 40, 70) + drawOutline(OUTLINES.cloud, 168, 46, 0.7),
      0.85,
    ),
    createFill("deep", drawGround(154)),
    createStroke("accent", 2.6, reflections, 0.8),
    createFill("light", "M128 104Q150 136 154 166H128ZM124 118V166H102Z"),
    createFill("ink", "M98 170H160L150 181H108ZM125 100h2v72h-2Z"),
    createFill("ink", `M0 214${"q12.5 10 25 0".repeat(8)}V300H0Z`),
  ];
}

export function composeDesert(random) {
  const sunX = random.getInteger(88, 116);
  return [
    createFill("light", drawRays(sunX, 112, 18), 0.13),
    createFill("accent", drawCircle(sunX, 112, 48)),
    createFill(
      "mid",
      "M0 180L12 164L16 118H46L49 138H54L56 124H61L64 164L84 182H128L146 168L150 136H180L184 166L200 178V300H0Z",
    ),
    createFill("deep", drawHill(196, 22)),
    createFill(
      "ink",
      drawHill(218, -14) +
        drawOutline(OUTLINES.cactus, 146, 222, 1.5) +
        drawOutline(OUTLINES.figure, 62, 224, 1.1),
    ),
  ];
}

export function composeForest(random) {
  const moonX = random.getInteger(76, 124);
  return [
    createFill("light", drawStarField(random, 130), 0.8),
    createFill("light", drawCircle(moonX, 96, 62), 0.14),
    createFill("light", drawCircle(moonX, 96, 42)),
    createFill("mid", drawPines(random, 172, 11, 1.2) + drawGround(172)),
    createFill("deep", drawPines(random, 200, 8, 1.4) + drawGround(200)),
    createFill(
      "ink",
      drawGround(222) +
        drawOutline(OUTLINES.pine, 12, 224, 3.6) +
        drawOutline(OUTLINES.pine, 186, 224, 2.9),
    ),
    createFill("accent", drawOutline(OUTLINES.figure, 102, 222, 0.9)),
  ];
}

export function composeRoad(random) {
  const sunStripes = drawRepeated(5, (index) => {
    const halfWidth = Math.ceil(Math.sqrt(62 ** 2 - (index * 10) ** 2));
    return drawRectangle(100 - halfWidth, 104 + index * 10, 2 * halfWidth, 1 + index);
  });
  return [
    createFill("accent", drawCircle(100, 104, 62)),
    createFill("skyBottom", sunStripes),
    createFill("mid", drawRidge(random, 156, 24)),
    createFill("deep", drawGround(158)),
    createFill("ink", "M97 158H103L200 226V300H0V226Z"),
    createStroke("accent", 1.2, "M97 158L0 226M103 158L200 226"),
    createFill(
      "light",
      "M99.6 162h0.8l0.3 7h-1.4ZM99.1 175h1.8l0.5 13h-2.8ZM98.3 197h3.4l0.8 21h-5Z",
    ),
  ];
}

export function composeBalloon(random) {
  const x = random.getInteger(88, 112);
  const drawEnvelope = (width) =>
    `M${x} 34C${x + width * 1.2} 34 ${x + width * 1.3} 96 ${x + width * 0.22} 140H${x - width * 0.22}` +
    `C${x - width * 1.3} 96 ${x - width * 1.2} 34 ${x} 34Z`;
  return [
    createFill(
      "light",
      drawOutline(OUTLINES.cloud, 30, 142, 1.4) +
        drawOutline(OUTLINES.cloud, 172, 66, 1.1) +
        drawOutline(OUTLINES.cloud, 166, 168, 0.7),
      0.9,
    ),
    createFill("accent", drawEnvelope(50)),
    createFill("light", drawEnvelope(32)),
    createFill("accent", drawEnvelope(13)),
    createStroke("ink", 1, `M${x - 10} 140l4 14M${x + 10} 140l-4 14`),
    createFill("mid", drawHill(192, 34)),
    createFill("deep", drawHill(204, -30)),
    createFill("ink", `${drawHill(222, 14)}M${x - 8} 153h16l-2 12h-12Z`),
  ];
}

export function composeSquadron(random) {
  const planes = [
    [100, 62, 1.7],
    [48, 108, 1.1],
    [152, 100, 1.1],
  ];
  return [
    createFill("accent", drawCircle(100, 100, random.getInteger(62, 74))),
    createFill(
      "light",
      planes
        .map(([x, y, scale]) => `M${x} ${y + 14 * scale}L${x + 5 * scale} 230H${x - 5 * scale}Z`)
        .join(""),
      0.75,
    ),
    createFill("deep", drawRidge(random, 210, 28)),
    createFill(
      "ink",
      planes.map((plane) => drawOutline(OUTLINES.plane, ...plane)).join("") + drawHill(220, 12),
    ),
  ];
}

export function composeRocket(random) {
  const drawExhaust = (y) =>
    drawRepeated(8, (index) =>
      drawCircle(index * 29, y - Math.abs(index - 3.5) * 7, random.getInteger(18, 24)),
    ) + drawGround(y - 8);
  return [
    createFill("light", drawStarField(random, 160), 0.8),
    createFill("mid", drawCircle(150, 66, 30) + drawCircle(38, 112, 8)),
    createFill("accent", "M93 124H107L120 220H80ZM100 84L127 118V134L100 116L73 134V118Z"),
    createFill("light", "M100 26Q128 66 112 124H88Q72 66 100 26Z"),
    createFill("deep", drawCircle(100, 70, 8)),
    createFill("light", drawExhaust(216)),
    createFill("ink", drawExhaust(238)),
  ];
}

export function composeSaucer(random) {
  return [
    createFill("light", drawStarField(random, 170), 0.8),
    createFill("deep", drawPines(random, 210, 10, 1) + drawGround(210)),
    createFill("accent", "M86 80H114L158 224H42Z", 0.4),
    createFill("accent", "M93 80H107L130 224H70Z", 0.75),
    createFill("mid", drawCircle(100, 60, 19)),
    createFill("light", "M42 74Q100 42 158 74Q100 94 42 74Z"),
    createFill(
      "ink",
      drawRepeated(5, (index) => drawCircle(68 + index * 16, 72, 2.2)),
    ),
    createFill(
      "ink",
      drawHill(220, 8) + drawOutline(OUTLINES.figure, 100, random.getInteger(168, 196), 1.1),
    ),
  ];
}

export function composeGraveyard(random) {
  const moonX = random.getInteger(88, 112);
  return [
    createFill("accent", drawCircle(moonX, 126, 88), 0.16),
    createFill("accent", drawCircle(moonX, 126, 66)),
    createFill("deep", drawHill(192, 18)),
    createFill("ink", "M92 214V136H70V120H92V94H108V120H130V136H108V214Z"),
    createFill(
      "ink",
      "M24 214V172a17 17 0 0 1 34 0V214ZM142 220L147 180a15 15 0 0 1 30 4L172 220Z",
    ),
    createFill("ink", drawHill(208, 10)),
    createFill(
      "text",
      drawOutline(OUTLINES.bird, 40, 50, 1.3) + drawOutline(OUTLINES.bird, 156, 38),
    ),
  ];
}

export function composeTree(random) {
  const drawLeaves = (radius) =>
    drawRepeated(
      12,
      (index) =>
        `M${getPolarPoint(112, 96, random.getInteger(radius / 2, radius), index / 12)}h0.1`,
    );
  return [
    createFill("light", drawCircle(36, 44, 16)),
    createFill("deep", drawHill(192, 24)),
    createStroke("mid", 48, drawLeaves(48)),
    createStroke("accent", 40, drawLeaves(32)),
    createStroke("ink", 4, "M112 150L86 112L72 106M112 136L138 104L140 88M112 140L108 84"),
    createFill("ink", `M109 134H115L121 216H103Z${drawHill(210, 10)}`),
    createFill("ink", drawOutline(OUTLINES.figure, 56, 209, 1.1)),
  ];
}
