import { upperFirst } from "es-toolkit";

const MAX_PREMISE_LENGTH = 150;

/** index varies the wording between the picks of one reply. */
function describeMood({ adjective }, { cast, rating }, index) {
  if (index % 3 === 1 && cast?.[0]) return `Something ${adjective} with ${cast[0]}`;
  if (index % 3 === 2 && rating >= 7.5) return `${upperFirst(adjective)} and much loved`;
  return `Suitably ${adjective}`;
}

function describeMatch({ title, person, example, moods, keywords, tasteGenre }, index) {
  if (person) return `${title.directors.includes(person) ? "Directed by" : "Starring"} ${person}`;
  if (example) return `For fans of ${example.name}`;
  if (moods.length > 0) return describeMood(moods[0], title, index);
  if (keywords.length > 0) return `You asked for “${keywords.join(" ")}”`;
  if (tasteGenre) return `In line with your taste for ${tasteGenre.toLowerCase()}`;
  return "A crowd favorite you haven't seen";
}

/** Returns one sentence: why the title matched and, when its plot is a short sentence, the plot. */
export function buildReason(match, index) {
  const { plot } = match.title;
  const isPremise = plot && plot.length <= MAX_PREMISE_LENGTH && !/[.!?] /.test(plot);
  return `${describeMatch(match, index)}${isPremise ? `: ${plot}` : "."}`;
}
