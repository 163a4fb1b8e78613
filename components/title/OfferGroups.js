import { groupOffers } from "@backrow/domain/availability";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatCalendarDate } from "../../utils/format";
import { IconTile } from "../common/IconTile";
import { RowGroup } from "../common/RowGroup";
import { ServiceBadge } from "../common/ServiceBadge";
import { Text } from "../common/Text";

const KIND_TILES = {
  subscription: { icon: "play", color: "success" },
  rent: { icon: "time", color: "warning" },
  buy: { icon: "bag-handle", color: "accent" },
};

export function OfferGroups({ availability, subscribedIds }) {
  const { t } = useTranslation("search");
  const { services, sourceNames, updatedAt } = availability;
  // A file's snapshotDate is stored as midnight UTC, which is the previous day in the Americas.
  const date = formatCalendarDate(new Date(updatedAt).toISOString().slice(0, 10));

  return (
    <RowGroup footer={t("availability.source", { date, sources: sourceNames.join(", ") })}>
      {groupOffers(services, subscribedIds).map(({ kind, offers }) => (
        <View key={kind} accessible style={styles.group}>
          <IconTile {...KIND_TILES[kind]} size={36} />
          <View style={styles.content}>
            <Text variant="overline" color="textSecondary">
              {t(`availability.kinds.${kind}`)}
            </Text>
            <View style={styles.badges}>
              {offers.map((offer) => (
                <ServiceBadge key={offer.serviceId} {...offer} />
              ))}
            </View>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
