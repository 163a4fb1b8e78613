import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { VirtualList } from "../../components/common/VirtualList";
import { OwnReviewCard } from "../../components/reviews/OwnReviewCard";
import { useHistoryPages } from "../../hooks/useHistoryPages";
import { useGetOwnReviewsQuery } from "../../store/historyApi";

export function OwnReviewsScreen({ navigation }) {
  const { t } = useTranslation("profile");
  const { data, listProps } = useHistoryPages(useGetOwnReviewsQuery);

  return (
    <Screen
      hasGutter={false}
      header={<Header hasBackButton title={t("reviews.title")} subtitle={t("reviews.subtitle")} />}
    >
      <VirtualList
        data={data?.rows}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <OwnReviewCard review={item} hasTitle />}
        emptyState={
          <EmptyState
            icon="star-outline"
            color="rating"
            title={t("reviews.emptyTitle")}
            message={t("reviews.empty")}
            actionLabel={t("findTitle")}
            onAction={() => navigation.navigate("Search")}
          />
        }
        {...listProps}
      />
    </Screen>
  );
}
