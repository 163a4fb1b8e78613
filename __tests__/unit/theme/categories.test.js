import { GENRES } from "@backrow/domain/genres";
import { STREAMING_SERVICES } from "@backrow/domain/streamingServices";
import { AVATAR_COLORS } from "@backrow/domain/users";
import { AVATAR_FILLS, GENRE_STYLES, SERVICE_COLORS } from "../../../theme/categories";
import { GENRE_ARTWORK } from "../../../utils/posterArtwork/genreArtwork";

test.each([
  ["genre has an icon and a color", GENRE_STYLES, GENRES],
  ["genre has poster artwork", GENRE_ARTWORK, GENRES],
  ["service has brand colors", SERVICE_COLORS, STREAMING_SERVICES.map(({ id }) => id)],
  ["avatar color has a fill", AVATAR_FILLS, AVATAR_COLORS],
])("every %s", (_description, table, expectedKeys) => {
  expect(new Set(Object.keys(table))).toEqual(new Set(expectedKeys));
});
