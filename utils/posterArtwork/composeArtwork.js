import { createRandom } from "@backrow/domain/random";
import { uniq } from "es-toolkit";
import { POSTER_PALETTES } from "../../theme/posterPalettes";
import { GENRE_ARTWORK, GROUNDED_MOTIFS } from "./genreArtwork";

const FALLBACK_GENRE = "Drama";
const MOTIF_GENRE_COUNT = 2;

function createRandomSource(seed) {
  const getRandom = createRandom(seed);
  const getInteger = (min, max) => min + Math.floor(getRandom() * (max - min + 1));
  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}

/** The most specific genre selects the palettes. A second genre adds its motifs, for variety. */
function getArtworkOptions(genres) {
  const knownGenres = Object.keys(GENRE_ARTWORK).filter((genre) => genres.includes(genre));
  const leadingGenres =
    knownGenres.length > 0 ? knownGenres.slice(0, MOTIF_GENRE_COUNT) : [FALLBACK_GENRE];
  return {
    palettes: GENRE_ARTWORK[leadingGenres[0]].moods.flatMap((mood) => POSTER_PALETTES[mood]),
    motifs: uniq(leadingGenres.flatMap((genre) => GENRE_ARTWORK[genre].motifs)),
  };
}

/** Returns the palette and the layers of a title's artwork. Equal titles give equal artwork. */
export function composeArtwork({ id, genres = [] }) {
  const random = createRandomSource(id);
  const { palettes, motifs } = getArtworkOptions(genres);
  const palette = random.pickItem(palettes);
  const composeMotif = random.pickItem(motifs);

  return {
    palette,
    layers: composeMotif(random),
    isMirrored: random.pickItem([false, true]),
    captionColor: GROUNDED_MOTIFS.includes(composeMotif) ? palette.light : palette.text,
  };
}
