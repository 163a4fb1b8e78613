import { GENRES } from "@backrow/domain/genres";

/** Word prefixes that suggest a genre, besides the genre's own name. */
const GENRE_PREFIXES = {
  Action: "adrenalin explos fight chase superhero popcorn",
  Adventure: "epic journey quest escap travel",
  Animation: "animat anime cartoon whims",
  Biography: "true biopic inspir",
  Comedy: "comed fun laugh silly light cheer happy coz comfort",
  Crime: "heist gangster mafia cop gritty",
  Documentary: "documentar learn nature",
  Drama: "cry sad moving emotion thoughtful",
  Family: "kid child wholesome gentle warm coz comfort",
  Fantasy: "magic dragon fairy escap whims",
  History: "histor period true",
  Horror: "scar creep spook terrif ghost halloween zombie",
  Music: "song singing danc",
  Mystery: "myster whodunit twist puzzl detective mind clever",
  Romance: "romant love date swoon warm coz",
  "Sci-Fi": "sci space futur alien robot mind",
  Sport: "underdog football boxing",
  Thriller: "thrill tense suspens edge dark twist",
  War: "soldier battle",
  Western: "cowboy",
};

const STOP_WORDS = new Set(
  `about anything could feel film from give good have just like make mood movie night please really
  series show some something story that this tonight want watch what where will with`.split(/\s+/),
);

const NEGATION_PATTERN = /\b(?:no|not|nothing|without)(?: too)? \S+/g;

export function getWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function findGenres(words) {
  return GENRES.filter((genre) => {
    const prefixes = GENRE_PREFIXES[genre].split(" ");
    return words.some(
      (word) => word === genre.toLowerCase() || prefixes.some((prefix) => word.startsWith(prefix)),
    );
  });
}

function findTitleType(text) {
  if (/\b(?:series|tv|binge|sitcom|episodes?|shows?(?! me))\b/.test(text)) return "show";
  if (/\b(?:movie|film)s?\b/.test(text)) return "movie";
  return null;
}

/** Returns the genres, title type and keywords that prompt asks for, and the genres it rules out. */
export function parseMood(prompt) {
  const negatedText = prompt.toLowerCase().match(NEGATION_PATTERN)?.join(" ") ?? "";
  const requestedText = prompt.toLowerCase().replace(NEGATION_PATTERN, "");
  const words = getWords(requestedText);
  return {
    genres: findGenres(words),
    excludedGenres: findGenres(getWords(negatedText)),
    type: findTitleType(requestedText),
    keywords: words.filter((word) => word.length > 3 && !STOP_WORDS.has(word)),
  };
}
