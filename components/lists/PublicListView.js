import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useProfile } from "../../hooks/useProfiles";
import { MAX_FILTERED_ROW_COUNT, usePublicList } from "../../hooks/usePublicList";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Notice } from "../common/Notice";
import { OfflineBar } from "../common/OfflineBar";
import { PosterTile } from "../common/PosterTile";
import { Screen } from "../common/Screen";
import { VirtualList } from "../common/VirtualList";
import { ReportSheet } from "../friends/ReportSheet";
import { ListHeader } from "./ListHeader";
import { ListHero } from "./ListHero";
import { ListToolbar } from "./ListToolbar";
import { NoMatches } from "./NoMatches";
import { RandomPickButton } from "./RandomPickButton";
import { ShareListButton } from "./ShareListButton";

/** Another user's public list, read page by page from the server. */
export function PublicListView({ list }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const reportSheet = useDisclosure();
  const { id: listId, ownerId } = list;
  const { profile: owner } = useProfile(ownerId);
  const { titles, coverTitles, isTruncated, listFilter, listState, getShuffledTitles } =
    usePublicList(list);
  const hasTitles = coverTitles.length > 0;

  const actions = (
    <>
      <ShareListButton list={list} />
      <IconButton icon="flag-outline" label={t("menu.report")} onPress={reportSheet.open} />
    </>
  );

  const summary = (
    <>
      <ListHero list={{ ...list, coverTitles }}>
        {owner && (
          <Chip
            icon="person"
            label={t("detail.byOwner", { name: owner.displayName })}
            onPress={() => navigation.push("FriendProfile", { userId: ownerId })}
          />
        )}
      </ListHero>
      {hasTitles && (
        <RandomPickButton getShuffledTitles={getShuffledTitles} isDisabled={titles.length === 0} />
      )}
    </>
  );

  return (
    <Screen
      header={<ListHeader list={list} listFilter={listFilter} actions={actions} />}
      hasGutter={false}
    >
      <OfflineBar hasGutter />
      <VirtualList
        data={titles}
        numColumns={3}
        keyExtractor={(title) => title.id}
        renderItem={({ item: title }) => (
          <PosterTile
            title={title}
            caption={String(title.year)}
            onPress={() => navigation.push("TitleDetail", { titleId: title.id })}
          />
        )}
        header={
          <View style={styles.header}>
            {!listFilter.isSearching && summary}
            {hasTitles && <ListToolbar list={list} listFilter={listFilter} />}
            {isTruncated && (
              <Notice message={t("detail.truncated", { count: MAX_FILTERED_ROW_COUNT })} />
            )}
          </View>
        }
        emptyState={
          listFilter.isFiltered ? (
            <NoMatches onClearFilter={listFilter.clearFilter} />
          ) : (
            <EmptyState
              icon="albums"
              title={t("empty.public.title")}
              message={t("empty.public.message")}
            />
          )
        }
        {...listState}
      />
      <ReportSheet
        target={{ type: "list", id: listId, userId: ownerId }}
        isVisible={reportSheet.isVisible}
        onClose={reportSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
