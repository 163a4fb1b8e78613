import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { AVATAR_FILLS, createStyles, radius } from "../../theme";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { Text } from "./Text";

function getInitials(displayName, maxLength) {
  const words = displayName.split(/\s+/).filter(Boolean).slice(0, maxLength);
  return words.map((word) => Array.from(word)[0].toUpperCase()).join("");
}

/** Decorative: the name beside it identifies the user. A missing user gets a neutral figure. */
export function Avatar({ user, size = 40, hasRing = false, style }) {
  const styles = useStyles();
  const initials = getInitials(user?.displayName ?? "", size < 32 ? 1 : 2);
  const backgroundColor = AVATAR_FILLS[user?.avatarColor ?? "slate"];
  const fontSize = Math.max(11, size * 0.38);

  return (
    <View aria-hidden style={[styles.circle, hasRing && styles.ring, style]}>
      {hasRing && <GradientFill gradient="pro" />}
      <View style={[styles.circle, hasRing && styles.ringGap]}>
        <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
          {initials ? (
            <Text
              weight="bold"
              color="onFill"
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * 1.25 }}
            >
              {initials}
            </Text>
          ) : (
            <Icon name="person" size={size / 2} color="onFill" />
          )}
          {Boolean(user?.avatarUrl) && (
            <Image
              source={user.avatarUrl}
              recyclingKey={user.avatarUrl}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  ring: { padding: 3 },
  ringGap: { padding: 3, backgroundColor: colors.background },
}));
