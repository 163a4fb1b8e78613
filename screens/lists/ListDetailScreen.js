import { ListPlaceholder } from "../../components/lists/ListPlaceholder";
import { MemberListView } from "../../components/lists/MemberListView";
import { PublicListView } from "../../components/lists/PublicListView";
import { useLists } from "../../hooks/useLists";
import { useGetPublicListQuery } from "../../store/listsApi";

export function ListDetailScreen({ route }) {
  const { listId } = route.params;
  const { lists, isLoading } = useLists();
  const memberList = lists.find((list) => list.id === listId);
  const {
    currentData: publicList,
    error,
    refetch,
  } = useGetPublicListQuery(listId, { skip: isLoading || Boolean(memberList) });

  if (memberList) {
    return <MemberListView key={listId} list={memberList} />;
  }
  if (publicList && !error) {
    return <PublicListView key={listId} list={publicList} />;
  }
  return <ListPlaceholder error={error} onRetry={refetch} />;
}
