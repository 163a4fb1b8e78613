import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../theme";
import { formatRelativeTime } from "../../utils/format";
import { Avatar } from "../common/Avatar";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";
import { RelativeTime } from "./RelativeTime";

/** The author and time of an event or a review. Opens the author's profile. */
export function Byline({ user, at }) {
  const navigation = useNavigation();
  return (
    <PressableScale
      accessibilityLabel={user.displayName}
      accessibilityHint={formatRelativeTime(at)}
      pressedScale={0.98}
      onPress={() => navigation.push("FriendProfile", { userId: user.id })}
      style={styles.byline}
    >
      <Avatar user={user} size={38} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {user.displayName}
        </Text>
        <RelativeTime at={at} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  byline: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  texts: { flex: 1 },
});
