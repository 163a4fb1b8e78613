import { getListId } from "@backrow/domain/paths";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useListItems } from "../../hooks/useListItems";
import { useLists } from "../../hooks/useLists";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { EmptyState } from "../common/EmptyState";
import { PosterTile } from "../common/PosterTile";
import { Sheet } from "../common/Sheet";
import { VirtualList } from "../common/VirtualList";
import { SelectionMark } from "../search/SelectionMark";

function ListTitleGrid({ listId, selectedTitleIds, onSelect }) {
  const { t } = useTranslation("polls");
  const { items, isLoading, loadMore } = useListItems(listId);

  function renderItem({ item: { title } }) {
    const isSelected = selectedTitleIds.includes(title.id);
    return (
      <PosterTile
        title={title}
        accessibilityRole="checkbox"
        aria-checked={isSelected}
        onPress={() => onSelect(title)}
        overlay={<SelectionMark isSelected={isSelected} />}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      numColumns={3}
      keyExtractor={(item) => item.titleId}
      renderItem={renderItem}
      isLoading={isLoading}
      onEndReached={loadMore}
      emptyState={
        <EmptyState
          icon="albums-outline"
          title={t("listPicker.emptyTitle")}
          message={t("listPicker.emptyMessage")}
        />
      }
    />
  );
}

function ListBrowser(gridProps) {
  const { userId } = useAccount();
  const { lists } = useLists();
  const [listId, setListId] = useState(getListId(userId, "want"));
  return (
    <>
      <ChipGroup isScrollable style={styles.lists}>
        {lists.map((list) => (
          <Chip
            key={list.id}
            role="radio"
            label={list.name}
            isSelected={list.id === listId}
            onPress={() => setListId(list.id)}
          />
        ))}
      </ChipGroup>
      <ListTitleGrid key={listId} listId={listId} {...gridProps} />
    </>
  );
}

export function ListTitlePickerSheet({ selectedTitleIds, onSelect, ...sheetProps }) {
  const { t } = useTranslation("polls");
  return (
    <Sheet
      icon="albums"
      title={t("listPicker.title")}
      isScrollable={false}
      isFullHeight
      hasGutter={false}
      {...sheetProps}
    >
      <ListBrowser selectedTitleIds={selectedTitleIds} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lists: { marginHorizontal: 0 },
});
