import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useGenreWeights } from "../../hooks/useGenreWeights";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { SectionPlaceholder } from "../common/SectionPlaceholder";
import { WeightBars } from "./WeightBars";

const GENRE_COUNT = 3;

export function TasteSummary() {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const { positiveWeights } = useGenreWeights();

  return (
    <Section
      icon="sparkles"
      color="pro"
      title={t("taste.title")}
      actionLabel={t("taste.seeAll")}
      onAction={() => navigation.navigate("Taste")}
    >
      {positiveWeights.length > 0 ? (
        <Card>
          <WeightBars weights={positiveWeights.slice(0, GENRE_COUNT)} />
        </Card>
      ) : (
        <SectionPlaceholder icon="sparkles-outline" message={t("taste.empty")} />
      )}
    </Section>
  );
}
