import { en } from "../../../translations/en";
import { getErrorMessage } from "../../../translations/errorMessage";

test("finds an error code in a feature's namespace", () => {
  expect(getErrorMessage({ code: "username-taken" })).toBe("That username is taken. Try another.");
});

test.each([{ code: "functions/internal" }, new Error("x is undefined"), undefined])(
  "gives the general message for %p",
  (error) => {
    expect(getErrorMessage(error)).toBe("Something went wrong. Please try again.");
  },
);

test("defines each error code in one namespace", () => {
  const codes = Object.values(en).flatMap(({ errors = {} }) => Object.keys(errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
