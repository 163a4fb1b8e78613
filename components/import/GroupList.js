import { IMPORT_SECTIONS, getCorrectedMatch } from "@backrow/domain/imports";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGetImportGroupsInfiniteQuery } from "../../store/importApi";
import { spacing } from "../../theme";
import { IMPORT_SECTION_STYLES } from "../../theme/import";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { Text } from "../common/Text";
import { VirtualList } from "../common/VirtualList";
import { GroupRow } from "./GroupRow";

const CORRECTABLE_SECTIONS = ["uncertain", "unmatched", "waiting", "matched"];

/**
 * Lists a job's rows one section at a time, below header. corrections maps a group's id to its
 * corrected title, or to null. Without onPressGroup the list is read-only.
 */
export function GroupList({ job, header, initialSection, corrections, onPressGroup }) {
  const { t } = useTranslation("import", { keyPrefix: "sections" });
  const [selectedSection, setSelectedSection] = useState(initialSection);
  const sections = IMPORT_SECTIONS.filter((name) => job.sections[name].rowCount > 0);
  const section = sections.includes(selectedSection) ? selectedSection : sections[0];
  const isCorrectable = Boolean(onPressGroup) && CORRECTABLE_SECTIONS.includes(section);

  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetImportGroupsInfiniteQuery({
      jobId: job.id,
      revision: job.revision,
      section,
      chunkCount: job.sections[section].chunkCount,
    });
  const groups = useMemo(() => currentData?.pages.flat(), [currentData]);

  function renderGroup({ item }) {
    const title = corrections?.[item.id];
    const group =
      title === undefined ? item : { ...item, ...getCorrectedMatch(title), isCorrected: true };
    return (
      <GroupRow group={group} onPress={isCorrectable ? () => onPressGroup(item) : undefined} />
    );
  }

  return (
    <VirtualList
      data={groups}
      renderItem={renderGroup}
      keyExtractor={(group) => group.id}
      getItemType={(group) => (group.title ? "match" : "noMatch")}
      gap={spacing.sm}
      isLoading={isFetching && !groups}
      isLoadingMore={isFetching && Boolean(groups)}
      error={error}
      onRetry={() => (groups && hasNextPage ? fetchNextPage() : refetch())}
      onEndReached={() => groups && hasNextPage && !isFetching && fetchNextPage()}
      header={
        <View style={styles.header}>
          {header}
          <ChipGroup isScrollable>
            {sections.map((name) => (
              <Chip
                key={name}
                {...IMPORT_SECTION_STYLES[name]}
                label={t("label", { name: t(`${name}.name`), count: job.sections[name].rowCount })}
                isSelected={name === section}
                onPress={() => setSelectedSection(name)}
              />
            ))}
          </ChipGroup>
          <Text variant="small" color="textSecondary">
            {t(`${section}.hint`)} {isCorrectable && t("tapToCorrect")}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
