const GRIM_GENRES = ["Crime", "Horror", "Thriller", "War"];

/**
 * A mood applies when a word of the prompt starts with one of its prefixes. It favors titles with
 * its genres, of which the first is the main one, and titles whose plot matches plotPattern.
 */
export const MOODS = [
  {
    adjective: "cozy",
    prefixes: "coz cosy comfort warm gentle wholesome relax rainy chill",
    genres: ["Comedy", "Family", "Romance"],
    avoidedGenres: [...GRIM_GENRES, "Action", "Drama"],
  },
  {
    adjective: "uplifting",
    prefixes: "cheer happy uplift feel-good smile",
    genres: ["Comedy", "Music", "Family"],
    avoidedGenres: GRIM_GENRES,
  },
  {
    adjective: "funny",
    prefixes: "comed fun laugh silly hilarious sitcom rom-com romcom",
    genres: ["Comedy"],
    avoidedGenres: [...GRIM_GENRES, "Drama"],
  },
  {
    adjective: "romantic",
    prefixes: "roman rom-com romcom date swoon",
    genres: ["Romance", "Comedy"],
    avoidedGenres: GRIM_GENRES,
    plotPattern: /\b(?:love|falls? for|wedding|date|couple)/,
  },
  {
    adjective: "moving",
    prefixes: "cry sad moving emotion tear heartbreak depress",
    genres: ["Drama"],
    avoidedGenres: [
      "Action",
      "Comedy",
      "Crime",
      "Fantasy",
      "Horror",
      "Mystery",
      "Thriller",
      "Western",
    ],
    plotPattern: /\b(?:grie[fv]|dying|death|orphan|widow|sister|brother|memor)/,
  },
  {
    adjective: "twisty",
    prefixes: "myster whodunit twist puzzl detective mind-",
    genres: ["Mystery", "Thriller"],
  },
  {
    adjective: "scary",
    prefixes: "horror scar creep spook terrif terror dark dread ghost halloween zombie gor",
    genres: ["Horror"],
    avoidedGenres: ["Comedy"],
  },
  {
    adjective: "slick",
    prefixes: "heist caper",
    genres: ["Crime"],
    plotPattern: /\b(?:heist|thie[fv]|rob(?:s|ber|\b))/,
  },
  { adjective: "gritty", prefixes: "crime gangster mafia gritty violen", genres: ["Crime"] },
  { adjective: "tense", prefixes: "thrill tense suspens edge grip", genres: ["Thriller"] },
  { adjective: "action-packed", prefixes: "action explos superhero popcorn", genres: ["Action"] },
  { adjective: "adventurous", prefixes: "adventur epic journey", genres: ["Adventure"] },
  { adjective: "inventive", prefixes: "animat anime cartoon", genres: ["Animation"] },
  { adjective: "true to life", prefixes: "biograph biopic true inspir", genres: ["Biography"] },
  { adjective: "eye-opening", prefixes: "documentar learn nature", genres: ["Documentary"] },
  { adjective: "absorbing", prefixes: "drama thoughtful serious", genres: ["Drama"] },
  { adjective: "family-friendly", prefixes: "family kid child", genres: ["Family", "Animation"] },
  { adjective: "magical", prefixes: "fantasy magic dragon fairy whims", genres: ["Fantasy"] },
  { adjective: "rich in history", prefixes: "histor period", genres: ["History"] },
  { adjective: "tuneful", prefixes: "music song singing danc", genres: ["Music"] },
  { adjective: "far-out", prefixes: "sci space futur alien robot", genres: ["Sci-Fi"] },
  { adjective: "rousing", prefixes: "sport underdog football boxing", genres: ["Sport"] },
  { adjective: "hard-hitting", prefixes: "war\\b soldier battle", genres: ["War"] },
  { adjective: "rugged", prefixes: "western cowboy", genres: ["Western"] },
];
