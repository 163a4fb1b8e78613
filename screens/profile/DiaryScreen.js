import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Header } from "../../components/common/Header";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { VirtualList } from "../../components/common/VirtualList";
import { DiaryHeading } from "../../components/profile/DiaryHeading";
import { DiaryRow } from "../../components/profile/DiaryRow";
import { ViewingSheet } from "../../components/title/ViewingSheet";
import { useHistoryPages } from "../../hooks/useHistoryPages";
import { useViewingSheet } from "../../hooks/useViewingSheet";
import { useGetDiaryQuery } from "../../store/historyApi";
import { spacing } from "../../theme";
import { buildDiaryRows } from "../../utils/diaryRows";

export function DiaryScreen({ navigation }) {
  const { t } = useTranslation("profile");
  const { data: diary, listProps } = useHistoryPages(useGetDiaryQuery);
  const { openEntry, sheetProps } = useViewingSheet();
  const rows = useMemo(() => diary && buildDiaryRows(diary), [diary]);
  const openSearch = () => navigation.navigate("Search");

  function renderRow({ item: row }) {
    return row.type === "heading" ? (
      <DiaryHeading month={row.month} viewingCount={row.viewingCount} />
    ) : (
      <DiaryRow entry={row.entry} onEdit={openEntry} />
    );
  }

  return (
    <Screen
      hasGutter={false}
      header={
        <Header
          hasBackButton
          title={t("diary.title")}
          subtitle={t("diary.subtitle")}
          actions={<IconButton icon="add" label={t("title:viewings.add")} onPress={openSearch} />}
        />
      }
    >
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        gap={spacing.sm}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t("diary.emptyTitle")}
            message={t("diary.empty")}
            actionLabel={t("findTitle")}
            onAction={openSearch}
          >
            <Button
              variant="ghost"
              label={t("import.title")}
              onPress={() => navigation.navigate("Import")}
            />
          </EmptyState>
        }
        {...listProps}
      />
      <ViewingSheet {...sheetProps} />
    </Screen>
  );
}
