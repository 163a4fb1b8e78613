import { OUTLINES } from "./outlines";
import {
  createFill,
  createStroke,
  drawBeam,
  drawCircle,
  drawGround,
  drawHill,
  drawOutline,
  drawRays,
  drawRectangle,
  drawRepeated,
  drawSparkle,
  drawStarField,
} from "./shapes";

function drawTower(x, y, width) {
  return `M${x - width / 2} 226V${y}h-3L${x} ${y - width * 1.7}L${x + width / 2 + 3} ${y}h-3V226Z`;
}

function drawArchway(x, y, width, height) {
  return `M${x - width / 2} ${y}v${-height}a${width / 2} ${width / 2} 0 0 1 ${width} 0v${height}Z`;
}

export function composeSkyline(random) {
  const roofs = [176, 146, 168, 112, 158, 134, 172].map((y) => y + random.getInteger(-10, 10));
  const drawWindows = (roofY, index) =>
    drawRepeated(5, () =>
      drawRectangle(
        index * 29 + 4 + random.getInteger(0, 2) * 7,
        roofY + 7 + random.getInteger(0, 3) * 9,
        3.4,
        5,
      ),
    );
  return [
    createFill("light", drawBeam(60, 220, -0.05, -0.025) + drawBeam(130, 220, 0.02, 0.05), 0.18),
    createFill("accent", drawCircle(random.getInteger(80, 124), 88, 48)),
    createFill(
      "deep",
      drawRepeated(10, (index) => drawRectangle(index * 20, random.getInteger(108, 160), 21, 130)),
    ),
    createFill(
      "ink",
      roofs.map((y, index) => drawRectangle(index * 29, y, 26, 130)).join("") +
        `M93 ${roofs[3] + 1}v-10h4l3 -32l3 32h4v10Z` +
        drawGround(214),
    ),
    createFill("light", roofs.map(drawWindows).join(""), 0.85),
  ];
}

export function composeMansion(random) {
  const house =
    "M62 204V150H55L72 126H88V104H83L102 66L121 104H116V134H124V120H131V134H136L149 156H142V204Z";
  return [
    createFill("accent", drawCircle(100, 108, 88), 0.18),
    createFill("accent", drawCircle(100, 108, random.getInteger(62, 70))),
    createFill("deep", drawHill(196, -26)),
    createStroke(
      "ink",
      2.4,
      "M22 222Q28 186 18 156M24 192L40 170L38 158M21 170L8 160M34 178L48 176",
    ),
    createFill(
      "ink",
      `${house}M0 224Q100 172 200 224V300H0Z${drawOutline(OUTLINES.bird, 140, 84)}${drawOutline(OUTLINES.bird, 62, 92, 0.7)}`,
    ),
    createFill(
      "light",
      drawArchway(102, 124, 9, 9) + drawRectangle(72, 158, 8, 12) + drawRectangle(124, 164, 8, 12),
    ),
  ];
}

export function composeCastle(random) {
  return [
    createFill(
      "light",
      drawStarField(random, 150) + drawSparkle(30, 48, 9) + drawSparkle(172, 76, 7),
      0.9,
    ),
    createFill("accent", drawCircle(100, 106, 60)),
    createFill("mid", drawHill(186, 44)),
    createFill("deep", drawTower(78, 124, 14) + drawTower(124, 116, 14) + drawHill(204, -30)),
    createFill(
      "ink",
      `${drawTower(100, 92, 20)}${drawTower(58, 152, 16)}${drawTower(142, 146, 16)}${drawRectangle(58, 166, 84, 50)}M0 226Q100 186 200 226V300H0Z`,
    ),
    createFill(
      "light",
      drawArchway(100, 114, 6, 8) +
        drawArchway(58, 170, 4, 6) +
        drawArchway(142, 164, 4, 6) +
        drawArchway(100, 204, 14, 14),
    ),
  ];
}

export function composeLighthouse(random) {
  return [
    createFill("light", drawStarField(random, 150, 16), 0.7),
    createFill("accent", drawBeam(132, 76, 0.69, 0.79) + drawBeam(132, 76, 0.21, 0.28), 0.75),
    createFill("deep", drawGround(184)),
    createStroke("light", 1.4, "M12 194h26M46 202h20M20 210h16", 0.5),
    createFill("light", `M123 86H141L148 182H116Z${drawRectangle(125, 68, 14, 16)}`),
    createFill("mid", "M121.7 104H142.3L143.6 122H120.4ZM119 140H145L146.3 158H117.7Z"),
    createFill(
      "ink",
      "M121 69L132 55L143 69ZM118 83h28v5h-28ZM0 226L66 220L88 196L104 180H160L200 168V300H0Z",
    ),
  ];
}

export function composeTemple(random) {
  return [
    createFill("light", drawRays(100, 112, random.getInteger(14, 22)), 0.14),
    createFill("accent", drawCircle(100, 112, 72)),
    createFill("deep", drawHill(196, 20) + drawRectangle(48, 126, 104, 80)),
    createFill(
      "light",
      `M36 118L100 86L164 118ZM40 121h120v8h-120ZM36 200h128v7h-128ZM28 209h144v8h-144Z${drawRepeated(6, (index) => drawRectangle(44 + index * 20.4, 131, 10, 67))}`,
    ),
    createFill("ink", drawGround(217) + drawCircle(100, 106, 5)),
  ];
}

export function composeStreetlamp(random) {
  return [
    createFill(
      "deep",
      drawRepeated(6, (index) => drawRectangle(index * 34, random.getInteger(96, 170), 35, 140)),
    ),
    createFill("accent", drawCircle(104, 56, 26), 0.25),
    createFill("accent", "M97 56H111L170 222H46Z", 0.9),
    createFill("light", drawCircle(104, 56, 6)),
    createStroke("ink", 4, "M34 222V62Q34 30 70 30Q104 30 104 46"),
    createFill(
      "ink",
      `M90 56Q104 34 118 56Z${drawGround(220)}${drawOutline(OUTLINES.figure, 108, 221, 2.3)}M95 148l7 -2l1 -7h10l1 7l7 2Z`,
    ),
  ];
}

export function composeDoorway(random) {
  return [
    createFill("mid", drawArchway(100, 176, 148, 82), 0.35),
    createFill("deep", drawArchway(100, 176, 108, 82)),
    createFill("accent", drawArchway(100, 176, 68, 82)),
    createFill("light", drawCircle(random.getInteger(90, 112), 94, 11)),
    createFill("ink", drawGround(176)),
    createFill("accent", "M66 176H134L176 220H44Z", 0.55),
    createFill("ink", `${drawOutline(OUTLINES.figure, 100, 177, 1.6)}M93 176H107L122 221H96Z`),
  ];
}

export function composeStage(random) {
  const x = random.getInteger(92, 108);
  return [
    createFill("deep", drawGround(0), 0.55),
    createFill("ink", drawGround(198)),
    createFill("light", `M94 0H106L${x + 46} 204H${x - 46}Z`, 0.4),
    createFill("light", `M${x - 46} 204a46 10 0 1 1 92 0a46 10 0 1 1 -92 0Z`),
    createFill(
      "accent",
      "M0 0H72Q64 90 14 134Q28 166 26 204H0ZM128 0H200V204H174Q172 166 186 134Q136 90 128 0Z",
    ),
    createStroke(
      "ink",
      1.6,
      "M52 0Q48 80 10 130M30 0Q30 70 6 124M148 0Q152 80 190 130M170 0Q170 70 194 124",
      0.25,
    ),
    createFill(
      "ink",
      `M200 0V12${"q-20 16 -40 0".repeat(5)}V0Z${drawOutline(OUTLINES.figure, x, 206, 1.8)}`,
    ),
  ];
}

export function composeStaircase(random) {
  const drawSteps = (x) => `M${x} 218${"h20v-14".repeat(12)}V300H${x}Z`;
  const stepIndex = random.getInteger(4, 5);
  return [
    createFill("accent", drawCircle(82, 104, 58)),
    createFill("mid", drawSteps(-14)),
    createFill("deep", drawSteps(-7)),
    createFill(
      "ink",
      drawSteps(0) + drawOutline(OUTLINES.figure, stepIndex * 20 - 5, 218 - stepIndex * 14, 1.4),
    ),
  ];
}
