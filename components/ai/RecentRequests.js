import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGetRecentAiRequestsQuery } from "../../store/aiApi";
import { spacing } from "../../theme";
import { formatRelativeTime } from "../../utils/format";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Notice } from "../common/Notice";
import { Poster } from "../common/Poster";
import { SectionHeader } from "../common/SectionHeader";
import { Text } from "../common/Text";

function RequestCard({ request, onPress }) {
  return (
    <Card accessibilityLabel={request.prompt} onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <Text variant="small" weight="semiBold" numberOfLines={2}>
          {request.prompt}
        </Text>
        <Text variant="caption" weight="regular" color="textSecondary">
          {formatRelativeTime(request.at)}
        </Text>
      </View>
      <View style={styles.posters}>
        {request.picks.map(({ title }) => (
          <Poster key={title.id} title={title} width={32} borderRadius={6} hasCaption={false} />
        ))}
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Card>
  );
}

export function RecentRequests({ onSelect }) {
  const { t } = useTranslation("ai");
  const { data: requests = [], error, refetch } = useGetRecentAiRequestsQuery();

  if (error && error.code !== "offline") {
    return (
      <Notice
        status="error"
        message={t("recent.failed")}
        actionLabel={t("common:retry")}
        onAction={refetch}
      />
    );
  }
  if (requests.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t("recent.title")} subtitle={t("recent.subtitle")} />
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} onPress={() => onSelect(request)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1, gap: 2, paddingLeft: spacing.xs },
  posters: { flexDirection: "row", gap: spacing.xs },
});
