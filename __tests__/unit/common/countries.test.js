import { searchCountries } from "../../../utils/countries";

test.each([
  ["kingdom", "GB"],
  ["gb", "GB"],
  ["Deutschland", "DE"],
  [" espana ", "ES"],
])("finds %p as %s", (query, expectedCode) => {
  expect(searchCountries(query).map(({ code }) => code)).toContain(expectedCode);
});

test("finds no country for an unknown name", () => {
  expect(searchCountries("Atlantis")).toEqual([]);
});
