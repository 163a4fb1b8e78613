import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useGetAvailabilityQuery } from "../../store/catalogApi";
import { radius, spacing } from "../../theme";
import { getErrorMessage } from "../../translations/errorMessage";
import { getCountryName } from "../../utils/countries";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { RowGroup } from "../common/RowGroup";
import { SectionHeader } from "../common/SectionHeader";
import { Skeleton } from "../common/Skeleton";
import { OfferGroups } from "./OfferGroups";

export function WhereToWatch({ titleId }) {
  const { t } = useTranslation("search");
  const { user } = useAccount();
  const { currentData, error, refetch } = useGetAvailabilityQuery({
    titleIds: [titleId],
    country: user.country,
  });

  function renderContent() {
    if (currentData?.[titleId]) {
      return <OfferGroups availability={currentData[titleId]} subscribedIds={user.services} />;
    }
    if (currentData) {
      return (
        <RowGroup>
          <Row
            icon="help"
            color="textSecondary"
            label={t("availability.unknown")}
            description={t("availability.unknownMessage")}
          />
        </RowGroup>
      );
    }
    if (error?.code === "offline") {
      return <Notice status="warning" icon="cloud-offline" message={t("availability.offline")} />;
    }
    if (error) {
      return (
        <Notice
          status="error"
          message={getErrorMessage(error)}
          actionLabel={t("common:retry")}
          onAction={refetch}
        />
      );
    }
    return <Skeleton width="100%" height={96} borderRadius={radius.card} />;
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t("availability.title")} subtitle={getCountryName(user.country)} />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
