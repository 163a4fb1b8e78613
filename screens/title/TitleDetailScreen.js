import { SimilarTitles } from "../../components/discover/SimilarTitles";
import { FriendReviews } from "../../components/friends/FriendReviews";
import { CastRail } from "../../components/title/CastRail";
import { DetailsPlaceholder } from "../../components/title/DetailsPlaceholder";
import { FactTiles } from "../../components/title/FactTiles";
import { OwnReview } from "../../components/title/OwnReview";
import { OwnViewings } from "../../components/title/OwnViewings";
import { Plot } from "../../components/title/Plot";
import { ProviderCredits } from "../../components/title/ProviderCredits";
import { TitleActions } from "../../components/title/TitleActions";
import { TitleCredits } from "../../components/title/TitleCredits";
import { TitleFallback } from "../../components/title/TitleFallback";
import { TitleLayout } from "../../components/title/TitleLayout";
import { TitleShortcuts } from "../../components/title/TitleShortcuts";
import { ViewingSheet } from "../../components/title/ViewingSheet";
import { WhereToWatch } from "../../components/title/WhereToWatch";
import { useAccount } from "../../hooks/useAccount";
import { useRefresh } from "../../hooks/useRefresh";
import { useTitle } from "../../hooks/useTitle";
import { useViewingSheet } from "../../hooks/useViewingSheet";
import { refreshTitle } from "../../store/refreshThunks";

function TitleDetail({ titleId }) {
  const { title, hasDetails, isLoading, error, refetch } = useTitle(titleId);
  const { openNewEntry, openEntry, sheetProps } = useViewingSheet();
  const { user } = useAccount();
  const refreshProps = useRefresh(refreshTitle({ titleId, country: user.country }));

  if (!title) {
    return <TitleFallback isLoading={isLoading} error={error} onRetry={refetch} />;
  }
  const viewingHandlers = { onAddEntry: () => openNewEntry(title), onEditEntry: openEntry };

  return (
    <>
      <TitleLayout
        {...refreshProps}
        title={title}
        summary={
          <>
            <TitleActions title={title} {...viewingHandlers} />
            <TitleShortcuts title={title} />
            <FactTiles title={title} />
          </>
        }
      >
        {hasDetails ? (
          <Plot plot={title.plot} />
        ) : (
          <DetailsPlaceholder error={error} onRetry={refetch} />
        )}
        <WhereToWatch titleId={titleId} />
        {hasDetails && <CastRail names={title.cast} />}
        {hasDetails && <TitleCredits title={title} />}
        <OwnViewings titleId={titleId} {...viewingHandlers} />
        <OwnReview titleId={titleId} />
        <FriendReviews titleId={titleId} />
        {hasDetails && <SimilarTitles titleId={titleId} />}
        <ProviderCredits titleId={titleId} />
      </TitleLayout>
      <ViewingSheet {...sheetProps} />
    </>
  );
}

export function TitleDetailScreen({ route }) {
  const { titleId } = route.params;
  // A deep link changes the params of an open screen, whose state belongs to the previous title.
  return <TitleDetail key={titleId} titleId={titleId} />;
}
