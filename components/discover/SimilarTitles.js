import { useNavigation } from "@react-navigation/native";
import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGetSimilarTitlesQuery } from "../../store/similarTitlesApi";
import { POSTER_ASPECT_RATIO, radius, spacing } from "../../theme";
import { PosterRail } from "../common/PosterRail";
import { Section } from "../common/Section";
import { SectionError } from "../common/SectionError";
import { Skeleton } from "../common/Skeleton";

const POSTER_WIDTH = 104;
const SKELETON_COUNT = 4;

/** The "More like this" section. It is absent offline and when there is nothing to suggest. */
export function SimilarTitles({ titleId }) {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const { currentData, error, isFetching, refetch } = useGetSimilarTitlesQuery(titleId);
  const titles = currentData?.titles;
  if (titles ? titles.length === 0 : error?.code === "offline") {
    return null;
  }

  return (
    <Section title={t("similar.title")}>
      {titles && (
        <PosterRail
          titles={titles}
          posterWidth={POSTER_WIDTH}
          onPressTitle={({ id }) => navigation.push("TitleDetail", { titleId: id })}
        />
      )}
      {!titles && isFetching && (
        <View style={styles.skeletons}>
          {range(SKELETON_COUNT).map((index) => (
            <Skeleton
              key={index}
              width={POSTER_WIDTH}
              height={POSTER_WIDTH / POSTER_ASPECT_RATIO}
              borderRadius={radius.poster}
            />
          ))}
        </View>
      )}
      {!titles && !isFetching && error && <SectionError error={error} onRetry={refetch} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  skeletons: {
    flexDirection: "row",
    gap: spacing.md,
    marginRight: -spacing.gutter,
    overflow: "hidden",
  },
});
