import { useNavigation } from "@react-navigation/native";
import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGetSimilarTitlesQuery } from "../../store/similarTitlesApi";
import { POSTER_ASPECT_RATIO, radius, spacing } from "../../theme";
import { Notice } from "../common/Notice";
import { PosterRail } from "../common/PosterRail";
import { SectionHeader } from "../common/SectionHeader";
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
    <View style={styles.section}>
      <SectionHeader title={t("similar.title")} />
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
      {!titles && !isFetching && (
        <Notice
          status="warning"
          message={t("similar.error")}
          actionLabel={t("common:retry")}
          onAction={refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  skeletons: {
    flexDirection: "row",
    gap: spacing.md,
    marginRight: -spacing.gutter,
    overflow: "hidden",
  },
});
