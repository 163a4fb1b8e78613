import { compile } from "html-to-text";

const LITERAL_BRACKET_PATTERN =
  /<(?!\/?(a|b|blockquote|br|div|em|i|li|ol|p|s|span|strong|u|ul)\b[^<>]*>)/gi;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [{ selector: "a", options: { ignoreHref: true } }],
});

/** Returns text cut to maxLength UTF-16 code units, ending in an ellipsis if it was cut. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, "")}…`;
}

/** Returns the year in a cell such as "1995", "1995.0" or "1995-12-15", or null. */
export function parseYear(value) {
  const text = value.normalize("NFKC").replace(/^([12])[,.\s'](\d{3})$/, "$1$2");
  const [year] = String(Number(text) || text).match(/(?<!\d)(18|19|20)\d\d(?!\d)/) ?? [];
  return year ? Number(year) : null;
}

/** Accepts an id, an IMDb address, or bare digits whose leading zeros a spreadsheet removed. */
export function parseImdbId(value) {
  const digits = (/\btt(\d{7,10})\b/i.exec(value) ?? /^(\d{1,10})(\.0)?$/.exec(value))?.[1];
  return digits ? `tt${digits.padStart(7, "0")}` : null;
}

/** Escapes each "<" that starts no formatting tag, so that "<3" and "<sigh>" stay in the text. */
export function convertHtmlToText(html) {
  return convertHtml(html.replace(LITERAL_BRACKET_PATTERN, "&lt;")).trim();
}
