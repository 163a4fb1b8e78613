import { getServiceName } from "@backrow/domain/streamingServices";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  ACTION_STYLES,
  SERVICE_COLORS,
  createStyles,
  radius,
  spacing,
  withAlpha,
} from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function ServiceBadge({ serviceId, isSubscribed = false, size = "regular", style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const brand = SERVICE_COLORS[serviceId];
  return (
    <View style={[styles.badge, { backgroundColor: brand.background }, style]}>
      <Text
        variant={size === "small" ? "caption" : "small"}
        weight="extraBold"
        color={brand.text}
        numberOfLines={1}
        style={styles[size]}
      >
        {getServiceName(serviceId)}
      </Text>
      {isSubscribed && (
        <View style={styles.subscription}>
          <Icon name="checkmark-circle" size={13} color={ACTION_STYLES.watched.fill} />
          <Text variant="caption" color="onImage">
            {t("subscribed")}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: "row",
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: withAlpha(colors.onImage, 0.16),
    overflow: "hidden",
  },
  regular: { paddingHorizontal: 10, paddingVertical: 5 },
  small: { paddingHorizontal: 7, paddingVertical: 3 },
  subscription: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 7,
    backgroundColor: withAlpha(colors.imageScrim, 0.78),
  },
}));
