import { GENRES } from "@backrow/domain/genres";
import { range, uniqBy } from "es-toolkit";
import { POSTER_PALETTES } from "../../../theme/posterPalettes";
import { layOutCaption } from "../../../utils/posterArtwork/captionLayout";
import { composeArtwork } from "../../../utils/posterArtwork/composeArtwork";

function composeArtworks(genre, count) {
  return range(count).map((index) => composeArtwork({ id: `tvm:${index}`, genres: [genre] }));
}

test("gives a title the same artwork every time", () => {
  const title = { id: "tvm:169", genres: ["Crime", "Drama"] };

  expect(composeArtwork(title)).toEqual(composeArtwork({ ...title }));
});

test("varies the palette among consecutive ids of one genre", () => {
  const artworks = composeArtworks("Drama", 12);

  expect(uniqBy(artworks, ({ palette }) => palette).length).toBeGreaterThanOrEqual(6);
});

test("takes the palettes from the most specific genre", () => {
  const { palette } = composeArtwork({ id: "tvm:1", genres: ["Comedy", "Horror"] });

  expect(POSTER_PALETTES.dark).toContain(palette);
});

test("draws artwork for a title without genres", () => {
  expect(composeArtwork({ id: "tvm:1", genres: [] }).layers).not.toHaveLength(0);
});

// The native SVG parsers throw on path data that a browser would skip.
test.each(GENRES)("emits only commands and finite numbers in %s paths", (genre) => {
  const paths = composeArtworks(genre, 60).flatMap(({ layers }) => layers.map(({ path }) => path));

  expect(paths.filter((path) => /^[^M]|--|[^\d\s.acqhlmsvz-]/i.test(path))).toEqual([]);
});

test.each([
  ["Up", ["UP"]],
  ["The Shawshank Redemption", ["THE SHAWSHANK", "REDEMPTION"]],
])("wraps the caption %s", (name, expectedTexts) => {
  expect(layOutCaption(name).lines.map(({ text }) => text)).toEqual(expectedTexts);
});

test("truncates a very long caption", () => {
  const { lines } = layOutCaption("A very long name ".repeat(12));

  expect(lines.at(-1).text).toMatch(/…$/);
});
