import { GENRES } from "@backrow/domain/genres";
import { uniq } from "es-toolkit";

const GENRE_ALIASES = {
  Anime: "Animation",
  Children: "Family",
  Espionage: "Thriller",
  "Film-Noir": "Crime",
  Musical: "Music",
  Nature: "Documentary",
  "Science-Fiction": "Sci-Fi",
  Sports: "Sport",
  Supernatural: "Fantasy",
};

const LANGUAGE_ALIASES = { Cantonese: "Chinese", Mandarin: "Chinese", Flemish: "Dutch" };

/** Maps either provider's genre names to GENRES, and drops those without an equivalent. */
export function mapGenres(providerGenres) {
  const genres = providerGenres.map((genre) => GENRE_ALIASES[genre] ?? genre);
  return uniq(genres.filter((genre) => GENRES.includes(genre)));
}

/** Returns a language's English name. OMDb reports "None" for a silent film. */
export function mapLanguage(providerLanguage) {
  if (!providerLanguage || providerLanguage === "None") {
    return null;
  }
  return LANGUAGE_ALIASES[providerLanguage] ?? providerLanguage;
}
