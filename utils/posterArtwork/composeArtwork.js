import { createRandom } from "@backrow/domain/random";
import { POSTER_PALETTES } from "../../theme/posterPalettes";
import { GENRE_ARTWORK, GROUNDED_MOTIFS } from "./genreArtwork";

const FALLBACK_GENRE = "Drama";

function createRandomSource(seed) {
  const getRandom = createRandom(seed);
  const getInteger = (min, max) => min + Math.floor(getRandom() * (max - min + 1));
  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}

/** Returns the palette and the layers of a title's artwork. Equal titles give equal artwork. */
export function composeArtwork({ id, genres = [] }) {
  const random = createRandomSource(id);
  const genre = Object.keys(GENRE_ARTWORK).find((name) => genres.includes(name)) ?? FALLBACK_GENRE;
  const { moods, motifs } = GENRE_ARTWORK[genre];
  const palette = random.pickItem(moods.flatMap((mood) => POSTER_PALETTES[mood]));
  const composeMotif = random.pickItem(motifs);

  return {
    palette,
    layers: composeMotif(random),
    isMirrored: random.pickItem([false, true]),
    captionColor: GROUNDED_MOTIFS.includes(composeMotif) ? palette.light : palette.text,
  };
}
