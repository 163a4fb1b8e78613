import { compact, uniq } from "es-toolkit";
import { compile } from "html-to-text";
import { mapGenres, mapLanguage } from "./vocabulary.js";

const MAX_CAST_COUNT = 8;

/** Keyed by id because TVmaze renames channels. */
const SERVICE_IDS_BY_WEB_CHANNEL_ID = {
  1: "netflix",
  2: "hulu",
  3: "prime-video",
  26: "bbc-iplayer",
  107: "paramount-plus",
  213: "shudder",
  287: "disney-plus",
  310: "apple-tv-plus",
  329: "hbo-max",
  347: "peacock",
};

const POPULARITY_AT_FULL_WEIGHT = 400_000;
const REFERENCE_RATING = 8;
const DEFAULT_RATING = 6;

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [{ selector: "a", options: { ignoreHref: true } }],
});

/**
 * Estimates an IMDb vote count, so that shows and movies share one popularity scale. weight is a
 * percentile, and votes fall roughly in inverse proportion to rank. Hundreds of shows share each
 * weight, so the rating separates them.
 */
function estimatePopularity(weight, rating) {
  const rank = 101 - weight;
  const ratingFactor = Math.exp((rating ?? DEFAULT_RATING) - REFERENCE_RATING);
  return Math.round((POPULARITY_AT_FULL_WEIGHT / rank) * ratingFactor);
}

/** A web channel without a country says nothing about where the show is available. */
function mapWebChannel(webChannel) {
  const serviceId = SERVICE_IDS_BY_WEB_CHANNEL_ID[webChannel?.id];
  return serviceId && webChannel.country ? { serviceId, country: webChannel.country.code } : null;
}

function mapCast(credits) {
  return uniq(credits.map((credit) => credit.person.name)).slice(0, MAX_CAST_COUNT);
}

/**
 * Maps a TVmaze show to a title. Returns null for an adult show or one that has not premiered.
 * cast is null unless the response embeds it.
 */
export function mapTvmazeShow(show) {
  if (show.genres.includes("Adult") || !show.premiered) {
    return null;
  }
  const rating = show.rating?.average ?? null;
  return {
    id: `tvm:${show.id}`,
    type: "show",
    name: show.name,
    year: Number(show.premiered.slice(0, 4)),
    // TVmaze reports Animation and Documentary as the show's type.
    genres: mapGenres([show.type, ...show.genres]),
    rating,
    posterUrl: show.image?.original.replace(/^http:/, "https:") ?? null,
    runtimeMinutes: show.averageRuntime ?? show.runtime ?? null,
    plot: convertHtmlToText(show.summary ?? "").trim() || null,
    imdbId: show.externals?.imdb ?? null,
    ageRating: null,
    language: mapLanguage(show.language),
    directors: [],
    cast: show._embedded?.cast ? mapCast(show._embedded.cast) : null,
    networks: uniq(compact([show.network?.name, show.webChannel?.name])),
    webChannel: mapWebChannel(show.webChannel),
    popularity: estimatePopularity(show.weight ?? 0, rating),
  };
}
