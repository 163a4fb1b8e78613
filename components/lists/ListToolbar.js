import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useDisclosure } from "../../hooks/useDisclosure";
import { ActionSheet } from "../common/ActionSheet";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { SearchField } from "../common/SearchField";
import { UpgradeSheet } from "../pro/UpgradeSheet";

const SORT_ICONS = {
  position: "list",
  name: "text",
  year: "calendar",
  rating: "star",
  runtime: "time",
};

/** listFilter is the result of useListFilter. */
export function ListToolbar({ list, listFilter }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { limits } = useAccount();
  const sortSheet = useDisclosure();
  const upgradeSheet = useDisclosure();
  const { filter, isServiceFilterOn, setSearch, setSort, toggleServiceFilter } = listFilter;
  const isWatchedList = list.kind === "watched";

  function getSortLabel(sort) {
    return t(isWatchedList && sort === "position" ? "sort.recent" : `sort.${sort}`);
  }

  return (
    <>
      <SearchField
        value={filter.search}
        onChangeText={setSearch}
        placeholder={t("detail.search")}
      />
      <ChipGroup isScrollable>
        <Chip
          icon="swap-vertical"
          label={getSortLabel(filter.sort)}
          accessibilityLabel={`${t("sort.title")}: ${getSortLabel(filter.sort)}`}
          isSelected={filter.sort !== "position"}
          onPress={sortSheet.open}
        />
        <Chip
          role="checkbox"
          icon={limits.platformFilter ? "tv" : "lock-closed"}
          color="pro"
          label={t("detail.onMyServices")}
          isSelected={isServiceFilterOn}
          onPress={limits.platformFilter ? toggleServiceFilter : upgradeSheet.open}
        />
        {!isWatchedList && (
          <Chip
            icon="reorder-three"
            label={t("reorder.title")}
            onPress={() => navigation.navigate("ReorderList", { listId: list.id })}
          />
        )}
      </ChipGroup>
      <ActionSheet
        isVisible={sortSheet.isVisible}
        onClose={sortSheet.close}
        icon="swap-vertical"
        title={t("sort.title")}
        actions={Object.entries(SORT_ICONS).map(([sort, icon]) => ({
          icon,
          label: getSortLabel(sort),
          onPress: () => setSort(sort),
        }))}
      />
      <UpgradeSheet
        limitName="platformFilter"
        isVisible={upgradeSheet.isVisible}
        onClose={upgradeSheet.close}
      />
    </>
  );
}
