import Ionicons from "@expo/vector-icons/Ionicons";
import { useColor } from "../../theme";

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = "text", style }) {
  return <Ionicons name={name} size={size} color={useColor(color)} style={style} aria-hidden />;
}
