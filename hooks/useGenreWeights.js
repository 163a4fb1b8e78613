import { orderBy } from "es-toolkit";
import { useSelector } from "react-redux";
import { selectGenreWeights } from "../store/accountSelectors";

/** Returns the positive and the negative weights as `{ genre, weight }`, each strongest first. */
export function useGenreWeights() {
  const genreWeights = useSelector(selectGenreWeights);
  const weights = orderBy(
    Object.entries(genreWeights).map(([genre, weight]) => ({ genre, weight })),
    [({ weight }) => Math.abs(weight), "genre"],
    ["desc", "asc"],
  );
  return {
    positiveWeights: weights.filter(({ weight }) => weight > 0),
    negativeWeights: weights.filter(({ weight }) => weight < 0),
  };
}
