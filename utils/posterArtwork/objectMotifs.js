import { OUTLINES } from "./outlines";
import {
  createFill,
  createStroke,
  drawCircle,
  drawOutline,
  drawRays,
  drawRectangle,
  drawRepeated,
  drawSparkle,
  drawStarField,
  getPolarPoint,
} from "./shapes";

export function composeCandle(random) {
  const top = random.getInteger(108, 124);
  const flame = "c-20 -4 -14 -28 2 -50c-2 18 20 44 -2 50z";
  return [
    createFill("accent", drawCircle(100, top - 28, 78), 0.14),
    createFill("accent", drawCircle(100, top - 28, 50), 0.2),
    createFill("light", drawRectangle(81, top, 38, 192 - top)),
    createFill(
      "mid",
      `M81 ${top}h38v30q-5 8 -9 0v-14q-4 -7 -8 0v26q-5 9 -10 0v-30q-5 -6 -11 2Z`,
      0.5,
    ),
    createFill("accent", drawOutline(flame, 100, top - 5, 1.2)),
    createFill("light", drawOutline(flame, 100, top - 7, 0.5)),
    createFill(
      "ink",
      `M52 188H148Q142 204 120 204H80Q58 204 52 188Z${drawRectangle(99, top - 10, 2, 10)}`,
    ),
  ];
}

export function composeWeb(random) {
  const x = random.getInteger(62, 78);
  const getPoint = (distance, index) => getPolarPoint(x, 66, distance, index / 10);
  const drawRing = (distance) =>
    `M${getPoint(distance, 0)}` +
    drawRepeated(
      10,
      (index) => `Q${getPoint(distance * 0.8, index + 0.5)} ${getPoint(distance, index + 1)}`,
    );
  const drawLegs = (direction) =>
    drawRepeated(
      4,
      (index) =>
        `M132 168q${direction * 26} ${index * 13 - 30} ${direction * 32} ${index * 17 - 22}`,
    );
  return [
    createFill("accent", drawCircle(132, 162, 44)),
    createStroke(
      "text",
      1.2,
      drawRepeated(10, (index) => `M${x} 66L${getPoint(140, index)}`),
      0.7,
    ),
    createStroke(
      "text",
      1.2,
      drawRepeated(5, (index) => drawRing(20 + index * 24)),
      0.7,
    ),
    createStroke("ink", 2.6, `M132 86V150${drawLegs(1)}${drawLegs(-1)}`),
    createFill("ink", drawCircle(132, 156, 14) + drawCircle(132, 174, 8)),
  ];
}

export function composeGhost(random) {
  const sheet =
    "m-50 0c6 -30 2 -52 4 -84c4 -64 88 -64 92 0c2 32 -2 54 4 84q-12 8 -20 -8q-10 20 -20 0q-10 20 -20 0q-10 20 -20 0q-8 16 -20 8z";
  const x = random.getInteger(94, 106);
  return [
    createFill("text", drawStarField(random, 200), 0.6),
    createFill("accent", drawCircle(144, 62, 36)),
    createFill("mid", drawOutline(sheet, 106, 194, 1.12), 0.6),
    createFill("light", drawOutline(sheet, 98, 190, 1.1)),
    createStroke("ink", 13, `M${x - 18} 92v9M${x + 14} 92v9M${x - 2} 124v16`),
  ];
}

export function composeCards(random) {
  const spade = "c-5 7 -14 11 -14 18c0 8 9 9 13 3l-3 9h8l-3 -9c4 6 13 5 13 -3c0 -7 -9 -11 -14 -18z";
  return [
    createFill("mid", drawRays(100, 118, random.getInteger(10, 16)), 0.25),
    createFill("accent", "M18 76L96 48L140 168L62 196Z"),
    createFill("ink", "M88 42L178 58L154 194L64 178Z", 0.4),
    createFill("light", "M92 38L180 54L157 186L69 170Z"),
    createFill(
      "ink",
      drawOutline(spade, 125, 82, 1.9) +
        drawOutline(spade, 101, 48, 0.45) +
        drawOutline(spade, 148, 162, 0.45),
    ),
  ];
}

export function composeFedora(random) {
  const blinds = drawRepeated(
    7,
    (index) => `M0 ${30 + index * 26}l200 -${random.getInteger(20, 22)}v11l-200 21Z`,
  );
  return [
    createFill("light", blinds, 0.1),
    createFill("accent", drawCircle(100, 124, 80)),
    createFill("light", "M76 104H124Q124 140 112 148L116 160L100 200L84 160L88 148Q76 140 76 104Z"),
    createFill("ink", "M34 204Q38 176 66 166L74 138L100 196L126 138L134 166Q162 176 166 204Z"),
    createFill(
      "ink",
      "M40 112Q52 100 68 98L76 58Q90 52 100 60Q112 48 124 54L134 92Q150 88 162 96Q120 132 40 112Z",
    ),
    createFill(
      "mid",
      "M70 88Q102 92 131 81L134 92Q102 103 68 98ZM96 158H104L106 182L100 196L94 182Z",
    ),
  ];
}

export function composeSheriffStar(random) {
  const drawStar = (radius) =>
    `M${getPolarPoint(100, 116, radius, 0)}` +
    drawRepeated(
      10,
      (index) =>
        `L${getPolarPoint(100, 116, index % 2 === 0 ? radius : radius * 0.48, index / 10)}`,
    );
  const tips = drawRepeated(5, (index) => `M${getPolarPoint(100, 116, 78, index / 5)}h0.1`);
  return [
    createFill("light", drawRays(100, 116, random.getInteger(12, 18)), 0.16),
    createFill("ink", drawStar(80)),
    createStroke("ink", 16, tips),
    createFill("accent", drawStar(66)),
    createStroke("ink", 3, drawCircle(100, 116, 23)),
    createFill("ink", drawStar(15)),
  ];
}

export function composeMedal(random) {
  return [
    createFill("light", drawRays(100, 148, random.getInteger(12, 18)), 0.14),
    createFill("deep", "M124 0H168L118 108H84Z"),
    createFill("ink", "M32 0H76L116 108H82Z"),
    createFill("light", "M49 0H59L103 108H95Z"),
    createFill("ink", drawCircle(100, 148, 52)),
    createFill("accent", drawCircle(100, 148, 46)),
    createStroke("ink", 1.5, drawCircle(100, 148, 37), 0.5),
    createFill("ink", drawSparkle(100, 148, 30)),
  ];
}

export function composeHourglass(random) {
  const glass =
    "M58 44H142C142 92 106 102 106 118S142 144 142 192H58C58 144 94 134 94 118S58 92 58 44Z";
  return [
    createFill("mid", drawCircle(100, 118, 84), 0.45),
    createFill("light", glass),
    createFill(
      "deep",
      `M70 78H130Q120 96 101 114V192H99V114Q80 96 70 78ZM60 192Q100 ${random.getInteger(122, 146)} 140 192Z`,
    ),
    createStroke("ink", 4, glass),
    createStroke("accent", 11, "M50 40H150M50 196H150"),
  ];
}

export function composeCrown(random) {
  const tips = drawCircle(32, 78, 8) + drawCircle(100, 50, 9) + drawCircle(168, 78, 8);
  return [
    createFill("light", drawRays(100, 120, random.getInteger(12, 20)), 0.14),
    createFill("ink", drawCircle(100, 118, 88)),
    createFill("accent", "M32 78L72 114L100 52L128 114L168 78L150 156H50Z"),
    createFill("light", tips + drawRectangle(50, 160, 100, 12)),
    createFill("ink", drawSparkle(100, 126, 19) + drawCircle(68, 138, 5) + drawCircle(132, 138, 5)),
  ];
}

export function composeCompass(random) {
  const turns = random.getInteger(5, 16) / 100;
  const getPoint = (distance, offset) => getPolarPoint(100, 118, distance, turns + offset);
  const drawNeedle = (offset) =>
    `M${getPoint(13, offset - 0.25)}L${getPoint(54, offset)}L${getPoint(13, offset + 0.25)}Z`;
  const ticks = drawRepeated(
    24,
    (index) =>
      `M${getPolarPoint(100, 118, index % 6 === 0 ? 52 : 59, index / 24)}L${getPolarPoint(100, 118, 64, index / 24)}`,
  );
  return [
    createStroke("accent", 5, drawCircle(100, 30, 10)),
    createFill("accent", drawCircle(100, 118, 80)),
    createFill("ink", drawCircle(100, 118, 72)),
    createFill("deep", drawSparkle(100, 118, 50)),
    createStroke("light", 2, ticks),
    createFill("accent", drawNeedle(0)),
    createFill("light", drawNeedle(0.5)),
    createFill("ink", drawCircle(100, 118, 4)),
  ];
}

export function composeConversation(random) {
  return [
    createFill("light", drawRays(100, 116, random.getInteger(10, 16)), 0.14),
    createFill("ink", `${drawCircle(76, 84, 54)}M36 114L60 132L22 146Z`),
    createFill(
      "light",
      drawRepeated(3, (index) => drawCircle(54 + index * 22, 80, 7)),
    ),
    createFill("accent", `${drawCircle(132, 146, 46)}M166 170L180 202L144 188Z`),
    createStroke("ink", 10, "M132 122v28M132 169v0.1"),
  ];
}

export function composeCocktail(random) {
  const bubbles = drawRepeated(9, () =>
    drawCircle(random.getInteger(50, 130), random.getInteger(18, 54), random.getInteger(2, 5)),
  );
  return [
    createFill("deep", drawCircle(100, 128, 78)),
    createFill("light", bubbles, 0.8),
    createFill("mid", drawCircle(154, 68, 21)),
    createFill("light", "M40 66H160L104 136V184L130 192H70L96 184V136Z"),
    createFill("accent", "M60 82H140L100 130Z"),
    createStroke("ink", 3, "M104 112L66 44"),
    createFill("ink", drawCircle(96, 98, 8)),
  ];
}

export function composeRobot(random) {
  const x = random.getInteger(-3, 3);
  return [
    createFill("text", drawStarField(random, 200), 0.6),
    createStroke("light", 4, "M100 66V40"),
    createFill("accent", drawCircle(100, 34, 9) + drawRectangle(34, 100, 132, 36)),
    createFill("mid", "M86 164H114V180H132Q152 182 154 204H46Q48 182 68 180H86Z"),
    createFill(
      "light",
      "M46 100Q46 62 84 62H116Q154 62 154 100V148Q154 168 134 168H66Q46 168 46 148Z",
    ),
    createStroke("ink", 38, "M76 108H124"),
    createFill("accent", drawCircle(78 + x, 108, 10) + drawCircle(122 + x, 108, 10)),
    createStroke(
      "ink",
      3.5,
      drawRepeated(5, (index) => `M${80 + index * 10} 142v11`),
    ),
  ];
}

export function composeWindow(random) {
  const arch = "M42 196V90a58 58 0 0 1 116 0V196Z";
  return [
    createFill("accent", arch),
    createFill("light", drawCircle(124, random.getInteger(68, 76), 15)),
    createFill("mid", "M42 196V164H58V148H76V170H92V156H112V138H130V166H144V152H158V196Z"),
    createStroke("ink", 6, `${arch}M100 32V196M42 104H158M30 200H170`),
    createFill("ink", drawOutline(OUTLINES.figure, 72, 198, 2.2)),
  ];
}
