import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";
import { useDispatch } from "react-redux";
import { showErrorToast } from "../components/common/toast";
import { reorderList } from "../store/listEdits";
import { useListItems } from "./useListItems";

export function useListReordering(listId) {
  const dispatch = useDispatch();
  const { items: storedItems, loadMore } = useListItems(listId);
  // A dropped row must stay where it is for the few frames until SQLite returns the new order.
  const [drop, setDrop] = useState(null);
  const isStoring = drop?.storedItems === storedItems;

  function moveItem({ from: fromIndex, to: toIndex }) {
    if (isStoring) {
      return;
    }
    setDrop({ storedItems, items: reorderItems(storedItems, fromIndex, toIndex) });
    dispatch(reorderList({ listId, items: storedItems, fromIndex, toIndex })).catch((error) => {
      setDrop(null);
      showErrorToast(error);
    });
  }

  return { items: isStoring ? drop.items : storedItems, loadMore, moveItem };
}
