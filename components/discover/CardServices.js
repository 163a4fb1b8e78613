import { partition } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { ServiceBadge } from "../common/ServiceBadge";
import { Text } from "../common/Text";

const MAX_BADGE_COUNT = 2;

/** The services that stream a title, the user's own first. */
export function CardServices({ serviceIds }) {
  const { user } = useAccount();
  if (serviceIds.length === 0) {
    return null;
  }
  const isSubscribed = (serviceId) => Boolean(user?.services.includes(serviceId));
  const shownIds = partition(serviceIds, isSubscribed).flat().slice(0, MAX_BADGE_COUNT);
  const hiddenCount = serviceIds.length - shownIds.length;

  return (
    <View style={styles.row}>
      {shownIds.map((id) => (
        <ServiceBadge key={id} serviceId={id} size="small" isSubscribed={isSubscribed(id)} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="onImageSecondary">
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
