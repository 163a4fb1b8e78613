import { maxBy, sumBy } from "es-toolkit";

const MAX_WIDTH = 170;
const MAX_HEIGHT = 46;
const CENTER_Y = 252;
const MAX_FONT_SIZE = 27;
const MAX_NAME_LENGTH = 66;
const LINE_HEIGHT = 1.1;
const CAPITAL_HEIGHT = 0.73;

/** Estimates the width of uppercase text in em units, because SVG text cannot be measured. */
function estimateWidth(text) {
  return sumBy([...text], (character) => {
    if (" I.,:'!".includes(character)) return 0.32;
    return "MW".includes(character) || character > "\u2E7F" ? 1.04 : 0.73;
  });
}

/** Splits text at spaces into at most lineCount lines of similar length. */
function wrapText(text, lineCount) {
  const targetLength = text.length / lineCount;
  const [firstWord, ...words] = text.split(" ");
  const lines = [firstWord];
  for (const word of words) {
    if (lines.length < lineCount && lines.at(-1).length + word.length / 2 >= targetLength) {
      lines.push(word);
    } else {
      lines[lines.length - 1] += ` ${word}`;
    }
  }
  return lines;
}

function getFontSize(lines) {
  const widthLimit = MAX_WIDTH / Math.max(...lines.map(estimateWidth));
  return Math.min(MAX_FONT_SIZE, widthLimit, MAX_HEIGHT / (lines.length * LINE_HEIGHT));
}

/** Returns the wrapping of name, on one to three lines, that allows the largest font size. */
export function layOutCaption(name) {
  const shortName = name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH)}…` : name;
  const wrappings = [1, 2, 3].map((lineCount) => wrapText(shortName.toUpperCase(), lineCount));
  const texts = maxBy(wrappings, getFontSize);
  const fontSize = getFontSize(texts);
  const lines = texts.map((text, index) => ({
    text,
    y: CENTER_Y + fontSize * ((index - (texts.length - 1) / 2) * LINE_HEIGHT + CAPITAL_HEIGHT / 2),
  }));
  return { fontSize, lines, yearY: lines.at(-1).y + 15 };
}
