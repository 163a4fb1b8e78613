import { useSelector } from "react-redux";
import { selectNow } from "../../store/clockSlice";
import { formatRelativeTime } from "../../utils/format";
import { Text } from "../common/Text";

/** Its own component, so that a clock tick renders only this text. */
export function RelativeTime({ at }) {
  const now = useSelector(selectNow);
  return (
    <Text variant="caption" weight="medium" color="textSecondary" numberOfLines={1}>
      {formatRelativeTime(at, now)}
    </Text>
  );
}
