import { groupOffers } from "@backrow/domain/availability";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { ChipGroup } from "../common/ChipGroup";
import { ServiceBadge } from "../common/ServiceBadge";
import { Text } from "../common/Text";

const MAX_BADGE_COUNT = 3;

/** Shows where a title streams, or else where it can be rented or bought. */
export function PickServices({ services }) {
  const { t } = useTranslation("ai");
  const { user } = useAccount();
  const [group = { kind: "unknown", offers: [] }] = groupOffers(services, user.services);
  return (
    <ChipGroup style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {t(`picks.availability.${group.kind}`)}
      </Text>
      {group.offers.slice(0, MAX_BADGE_COUNT).map(({ serviceId, isSubscribed }) => (
        <ServiceBadge
          key={serviceId}
          size="small"
          serviceId={serviceId}
          isSubscribed={isSubscribed}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center" },
});
