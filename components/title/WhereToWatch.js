import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useGetAvailabilityQuery } from "../../store/catalogApi";
import { radius } from "../../theme";
import { getCountryName } from "../../utils/countries";
import { Row } from "../common/Row";
import { RowGroup } from "../common/RowGroup";
import { Section } from "../common/Section";
import { SectionError } from "../common/SectionError";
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
    if (error) {
      return (
        <SectionError error={error} onRetry={refetch} offlineMessage={t("availability.offline")} />
      );
    }
    return <Skeleton width="100%" height={96} borderRadius={radius.card} />;
  }

  return (
    <Section title={t("availability.title")} subtitle={getCountryName(user.country)}>
      {renderContent()}
    </Section>
  );
}
