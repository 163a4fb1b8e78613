// Leading apostrophes are part of the pattern, so that text such as "'=1" survives a round trip.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
