import { range } from "es-toolkit";

// Every function returns SVG path data. Closed shapes run clockwise, so that overlapping shapes
// in one path merge under the nonzero fill rule.

export const CANVAS = { width: 200, height: 300 };

export function drawCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function drawRectangle(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function drawRepeated(count, drawShape) {
  return range(count).map(drawShape).join("");
}

/** Returns "x y" at `distance` from a center. `turns` is the clockwise angle from the top. */
export function getPolarPoint(x, y, distance, turns) {
  const angle = turns * 2 * Math.PI;
  return `${(x + distance * Math.sin(angle)).toFixed(1)} ${(y - distance * Math.cos(angle)).toFixed(1)}`;
}

export function drawArc(x, y, radius, startTurns, endTurns) {
  const largeArcFlag = endTurns - startTurns > 0.5 ? 1 : 0;
  const end = getPolarPoint(x, y, radius, endTurns);
  return `M${getPolarPoint(x, y, radius, startTurns)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

export function drawBeam(x, y, startTurns, endTurns) {
  return `M${x} ${y}L${getPolarPoint(x, y, 420, startTurns)}L${getPolarPoint(x, y, 420, endTurns)}Z`;
}

export function drawRays(x, y, count) {
  return drawRepeated(count, (index) => drawBeam(x, y, index / count, (index + 0.5) / count));
}

export function drawStarField(random, maxY, count = 26) {
  return drawRepeated(count, () =>
    drawCircle(
      random.getInteger(4, 196),
      random.getInteger(4, maxY),
      random.getInteger(4, 11) / 10,
    ),
  );
}

export function drawSparkle(x, y, size) {
  return `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}Z`;
}

export function drawGround(y) {
  return drawRectangle(0, y, CANVAS.width, CANVAS.height - y);
}

export function drawHill(y, amplitude) {
  return `M0 ${y}C60 ${y - amplitude} 130 ${y + amplitude} 200 ${y - amplitude / 3}V300H0Z`;
}

/** Places outline, which has only relative commands and no arcs, at (x, y) and scales it. */
export function drawOutline(outline, x, y, scale = 1) {
  const scaledOutline = outline.replace(/[\d.]+/g, (number) => (number * scale).toFixed(2));
  return `M${x} ${y}${scaledOutline}`;
}

/** A layer is one SVG path. `role` names a color of the palette. */
export function createFill(role, path, opacity = 1) {
  return { role, path, opacity };
}

export function createStroke(role, strokeWidth, path, opacity = 1) {
  return { role, path, opacity, strokeWidth };
}
