import { useNavigation } from "@react-navigation/native";
import { shuffle, uniqBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { usePages } from "../../hooks/usePages";
import { useProfile } from "../../hooks/useProfiles";
import { useGetPublicListRowsQuery } from "../../store/listsApi";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { PosterTile } from "../common/PosterTile";
import { Screen } from "../common/Screen";
import { VirtualList } from "../common/VirtualList";
import { ReportSheet } from "../friends/ReportSheet";
import { ListHeader } from "./ListHeader";
import { ListHero } from "./ListHero";
import { RandomPickButton } from "./RandomPickButton";
import { ShareListButton } from "./ShareListButton";

/** Another user's public list, read page by page from the server. */
export function PublicListView({ list }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const reportSheet = useDisclosure();
  const { id: listId, kind, ownerId } = list;
  const { profile: owner } = useProfile(ownerId);
  const { rows, listProps } = usePages(useGetPublicListRowsQuery({ listId, kind, ownerId }));
  const titles = uniqBy(rows, (row) => row.titleId).map((row) => row.title);

  const actions = (
    <>
      <ShareListButton list={list} />
      <IconButton icon="flag-outline" label={t("menu.report")} onPress={reportSheet.open} />
    </>
  );

  return (
    <Screen header={<ListHeader list={list} actions={actions} />} hasGutter={false}>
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
            <ListHero list={{ ...list, coverTitles: titles }}>
              {owner && (
                <Chip
                  icon="person"
                  label={t("detail.byOwner", { name: owner.displayName })}
                  onPress={() => navigation.push("FriendProfile", { userId: ownerId })}
                />
              )}
            </ListHero>
            {titles.length > 0 && <RandomPickButton getShuffledTitles={() => shuffle(titles)} />}
          </View>
        }
        emptyState={
          <EmptyState
            icon="albums"
            title={t("empty.public.title")}
            message={t("empty.public.message")}
          />
        }
        {...listProps}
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
