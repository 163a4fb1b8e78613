import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useMemberList } from "../../hooks/useMemberList";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { OfflineBar } from "../common/OfflineBar";
import { Screen } from "../common/Screen";
import { VirtualList } from "../common/VirtualList";
import { AddTitlesSheet } from "./AddTitlesSheet";
import { ListHeader } from "./ListHeader";
import { ListHero } from "./ListHero";
import { ListItemCell } from "./ListItemCell";
import { ListItemMenu } from "./ListItemMenu";
import { ListMenuButton } from "./ListMenuButton";
import { ListToolbar } from "./ListToolbar";
import { MembersBar } from "./MembersBar";
import { NoMatches } from "./NoMatches";
import { RandomPickButton } from "./RandomPickButton";
import { ShareListButton } from "./ShareListButton";
import { LIST_KIND_STYLES } from "./listStyles";

/** A list that the user owns or shares: editable, and readable offline. */
export function MemberListView({ list }) {
  const { t } = useTranslation("lists");
  const { items, authorsById, listFilter, listState, getShuffledTitles } = useMemberList(list);
  const titlePicker = useDisclosure();
  const itemMenu = useDisclosure();
  const [menuTitle, setMenuTitle] = useState(null);
  const [isGrid, setIsGrid] = useState(list.kind === "watched" || list.kind === "favorites");
  const hasTitles = items.length > 0 || list.itemCount > 0 || listFilter.isFiltered;

  function openItemMenu(item) {
    setMenuTitle(item.title);
    itemMenu.open();
  }

  const actions = (
    <>
      {hasTitles && (
        <IconButton
          icon={isGrid ? "list" : "grid-outline"}
          label={t(isGrid ? "detail.showRows" : "detail.showGrid")}
          onPress={() => setIsGrid(!isGrid)}
        />
      )}
      <ShareListButton list={list} />
      <ListMenuButton list={list} />
    </>
  );

  const summary = (
    <>
      <ListHero list={list} />
      {list.visibility === "collaborative" && <MembersBar list={list} />}
      {hasTitles && (
        <ButtonRow>
          <Button icon="add" label={t("detail.addTitles")} onPress={titlePicker.open} />
          <RandomPickButton getShuffledTitles={getShuffledTitles} isDisabled={items.length === 0} />
        </ButtonRow>
      )}
    </>
  );

  // A search hides the summary, which would leave the results under the keyboard.
  const controls = (
    <View style={styles.controls}>
      {!listFilter.isSearching && summary}
      {hasTitles && (
        <ListToolbar list={list} listFilter={listFilter} canReorder={list.kind !== "watched"} />
      )}
    </View>
  );

  const emptyState = listFilter.isFiltered ? (
    <NoMatches onClearFilter={listFilter.clearFilter} />
  ) : (
    <EmptyState
      icon={LIST_KIND_STYLES[list.kind].icon}
      color={LIST_KIND_STYLES[list.kind].color}
      title={t(`empty.${list.kind}.title`)}
      message={t(`empty.${list.kind}.message`)}
      actionLabel={t("detail.addTitles")}
      onAction={titlePicker.open}
    />
  );

  return (
    <Screen
      header={<ListHeader list={list} listFilter={listFilter} actions={actions} />}
      hasGutter={false}
    >
      <OfflineBar hasGutter message={t("detail.offline")} />
      <VirtualList
        // FlashList cannot change its column count in place.
        key={String(isGrid)}
        data={items}
        numColumns={isGrid ? 3 : 1}
        keyExtractor={(item) => item.titleId}
        renderItem={({ item }) => (
          <ListItemCell
            item={item}
            isTile={isGrid}
            authorsById={authorsById}
            onOpenMenu={openItemMenu}
          />
        )}
        header={controls}
        emptyState={emptyState}
        {...listState}
      />
      <AddTitlesSheet list={list} isVisible={titlePicker.isVisible} onClose={titlePicker.close} />
      {menuTitle && (
        <ListItemMenu
          list={list}
          title={menuTitle}
          isVisible={itemMenu.isVisible}
          onClose={itemMenu.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
