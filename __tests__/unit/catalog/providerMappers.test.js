import { mapOmdbMovie } from "../../../functions/catalog/providers/omdbMapper.js";
import { mapTvmazeShow } from "../../../functions/catalog/providers/tvmazeMapper.js";

describe("mapOmdbMovie", () => {
  const record = { Type: "movie", imdbID: "tt0113277", Title: "Heat", Year: "1995" };

  test.each([
    [{ imdbVotes: "1,192,784" }, { popularity: 1192784 }],
    [{ Runtime: "79 min" }, { runtimeMinutes: 79 }],
    [{ imdbRating: "8.3" }, { rating: 8.3 }],
    [{ Actors: "Al Pacino, Val Kilmer" }, { cast: ["Al Pacino", "Val Kilmer"] }],
    [{ Genre: "Crime, Film-Noir, Musical, Short" }, { genres: ["Crime", "Music"] }],
    [{ Language: "Cantonese, English" }, { language: "Chinese" }],
    [{ Language: "None" }, { language: null }],
    [{ Rated: "Not Rated" }, { ageRating: null }],
    [{ imdbRating: "N/A" }, { rating: null }],
    [{ Poster: "N/A" }, { posterUrl: null }],
    [{ Director: "N/A" }, { directors: [] }],
    [{ imdbVotes: "N/A" }, { popularity: 0 }],
  ])("maps %j to %j", (fields, expected) => {
    expect(mapOmdbMovie({ ...record, ...fields })).toMatchObject(expected);
  });

  test.each([{ Type: "series", Year: "2005–2014" }, { Genre: "Adult, Drama" }, { Year: "N/A" }])(
    "leaves out a record with %j",
    (fields) => {
      expect(mapOmdbMovie({ ...record, ...fields })).toBeNull();
    },
  );

  test("leaves no field undefined, which Firestore would refuse", () => {
    expect(Object.values(mapOmdbMovie(record))).not.toContain(undefined);
  });
});

describe("mapTvmazeShow", () => {
  const show = {
    id: 169,
    name: "Breaking Bad",
    premiered: "2008-01-20",
    genres: [],
    language: null,
    runtime: null,
    averageRuntime: null,
    rating: { average: null },
    network: null,
    webChannel: null,
    externals: { imdb: null },
    image: null,
    summary: null,
  };

  test.each([
    [{ summary: '<p><a href="/x">Tom</a> &amp; <b>Jerry</b></p>' }, { plot: "Tom & Jerry" }],
    [{ summary: null }, { plot: null }],
    [{ image: { original: "http://host.test/a.jpg" } }, { posterUrl: "https://host.test/a.jpg" }],
    [
      { type: "Animation", genres: ["Science-Fiction", "Food"] },
      { genres: ["Animation", "Sci-Fi"] },
    ],
    [{ runtime: 30 }, { runtimeMinutes: 30 }],
    [{ _embedded: { cast: [{ person: { name: "Anna Gunn" } }] } }, { cast: ["Anna Gunn"] }],
    [{ _embedded: undefined }, { cast: null }],
    [{ network: { name: "FX" }, webChannel: { name: "Hulu" } }, { networks: ["FX", "Hulu"] }],
    [
      { webChannel: { id: 2, country: { code: "US" } } },
      { webChannel: { serviceId: "hulu", country: "US" } },
    ],
    [{ webChannel: { id: 1, name: "Netflix", country: null } }, { webChannel: null }],
  ])("maps %j to %j", (fields, expected) => {
    expect(mapTvmazeShow({ ...show, ...fields })).toMatchObject(expected);
  });

  test.each([{ genres: ["Adult"] }, { premiered: null }])("leaves out a show with %j", (fields) => {
    expect(mapTvmazeShow({ ...show, ...fields })).toBeNull();
  });

  test("gives a top show the popularity of a widely seen movie", () => {
    const { popularity } = mapTvmazeShow({ ...show, weight: 100, rating: { average: 8 } });

    expect(popularity).toBe(400_000);
  });

  test("leaves no field undefined, which Firestore would refuse", () => {
    expect(Object.values(mapTvmazeShow(show))).not.toContain(undefined);
  });
});
