import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useDisclosure } from "../../hooks/useDisclosure";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { SearchField } from "../common/SearchField";
import { UpgradeSheet } from "../pro/UpgradeSheet";
import { SortChip } from "./SortChip";

/** listFilter is the result of useListFilter. */
export function ListToolbar({ list, listFilter, canReorder = false }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { limits } = useAccount();
  const upgradeSheet = useDisclosure();
  const { filter, isServiceFilterOn, setSearch, setIsSearchFocused, setSort, toggleServiceFilter } =
    listFilter;

  return (
    <>
      <SearchField
        value={filter.search}
        onChangeText={setSearch}
        onFocus={() => setIsSearchFocused(true)}
        onBlur={() => setIsSearchFocused(false)}
        placeholder={t("detail.search")}
      />
      <ChipGroup isScrollable>
        <SortChip listKind={list.kind} sort={filter.sort} onChange={setSort} />
        <Chip
          role="checkbox"
          icon={limits.platformFilter ? "tv" : "lock-closed"}
          color="pro"
          label={t("detail.onMyServices")}
          isSelected={isServiceFilterOn}
          onPress={limits.platformFilter ? toggleServiceFilter : upgradeSheet.open}
        />
        {canReorder && (
          <Chip
            icon="reorder-three"
            label={t("reorder.title")}
            onPress={() => navigation.navigate("ReorderList", { listId: list.id })}
          />
        )}
      </ChipGroup>
      <UpgradeSheet
        limitName="platformFilter"
        isVisible={upgradeSheet.isVisible}
        onClose={upgradeSheet.close}
      />
    </>
  );
}
