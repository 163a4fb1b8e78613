import { updateNeighbors } from "../../../functions/deck/neighbors/update.js";

export function seedNeighbors(context) {
  return updateNeighbors(context);
}
