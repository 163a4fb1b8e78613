import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FeatureCard } from "../../components/common/FeatureCard";
import { Header } from "../../components/common/Header";
import { IconButton } from "../../components/common/IconButton";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { SkeletonRows } from "../../components/common/Skeleton";
import { VirtualList } from "../../components/common/VirtualList";
import { CreateListSheet } from "../../components/lists/CreateListSheet";
import { ListCard } from "../../components/lists/ListCard";
import { SystemListCard } from "../../components/lists/SystemListCard";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useListAllowance } from "../../hooks/useListAllowance";
import { useLists } from "../../hooks/useLists";
import { spacing } from "../../theme";

export function ListsScreen({ navigation }) {
  const { t } = useTranslation("lists");
  const { lists, isLoading, error, refetch } = useLists();
  const { ownedCount, limit } = useListAllowance();
  const createSheet = useDisclosure();
  const [customLists, systemLists] = partition(lists, (list) => list.kind === "custom");

  const header = (
    <>
      <Header
        title={t("title")}
        subtitle={t("subtitle")}
        actions={
          <>
            <IconButton
              icon="search"
              label={t("searchTitles")}
              onPress={() => navigation.navigate("Search")}
            />
            <IconButton
              variant="filled"
              icon="add"
              label={t("newList")}
              onPress={createSheet.open}
            />
          </>
        }
      />
      <OfflineBar hasGutter message={t("detail.offline")} />
    </>
  );

  return (
    <Screen header={header} hasGutter={false}>
      <VirtualList
        data={customLists}
        numColumns={2}
        keyExtractor={(list) => list.id}
        renderItem={({ item }) => <ListCard list={item} />}
        isLoading={isLoading}
        error={error}
        onRetry={refetch}
        skeleton={<SkeletonRows variant="card" count={3} />}
        header={
          !isLoading && (
            <View style={styles.systemLists}>
              {systemLists.map((list) => (
                <SystemListCard key={list.id} list={list} />
              ))}
              <SectionHeader
                title={t("yourLists")}
                subtitle={
                  Number.isFinite(limit) ? t("allowance", { ownedCount, limit }) : undefined
                }
                style={styles.sectionHeader}
              />
            </View>
          )
        }
        emptyState={
          <FeatureCard
            gradient="violet"
            icon="albums"
            title={t("firstList.title")}
            subtitle={t("firstList.message")}
            onPress={createSheet.open}
          />
        }
      />
      <CreateListSheet
        isVisible={createSheet.isVisible}
        onClose={createSheet.close}
        onCreated={(listId) => navigation.navigate("ListDetail", { listId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  systemLists: { gap: spacing.md },
  sectionHeader: { marginTop: spacing.md },
});
