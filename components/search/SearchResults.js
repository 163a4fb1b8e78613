import { TITLE_TYPES } from "@backrow/domain/titles";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTitleSearch } from "../../hooks/useTitleSearch";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { VirtualList } from "../common/VirtualList";
import { NoResults } from "./NoResults";
import { ProviderSearchFooter } from "./ProviderSearchFooter";
import { SearchResultRow } from "./SearchResultRow";

const TYPE_FILTER_ICONS = { all: "apps", movie: "film", show: "tv" };

function TypeFilter({ value, onChange }) {
  const { t } = useTranslation("search");
  return (
    <ChipGroup>
      {Object.entries(TYPE_FILTER_ICONS).map(([type, icon]) => (
        <Chip
          key={type}
          role="radio"
          label={t(`types.${type}`)}
          icon={type === value ? icon : `${icon}-outline`}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}

export function SearchResults({ query, selectedTitleIds, onPressTitle }) {
  const { titles, isSearching, error, retrySearch, providerStatus, searchProviders } =
    useTitleSearch(query);
  const [typeFilter, setTypeFilter] = useState("all");
  const listRef = useRef(null);
  const hasBothTypes = TITLE_TYPES.every((type) => titles.some((title) => title.type === type));
  const isFiltered = hasBothTypes && typeFilter !== "all";

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <VirtualList
      ref={listRef}
      data={isFiltered ? titles.filter((title) => title.type === typeFilter) : titles}
      keyExtractor={(title) => title.id}
      renderItem={({ item: title }) => (
        <SearchResultRow
          title={title}
          isSelected={selectedTitleIds?.includes(title.id)}
          onPress={() => onPressTitle(title)}
        />
      )}
      gap={spacing.sm}
      header={hasBothTypes && <TypeFilter value={typeFilter} onChange={setTypeFilter} />}
      isLoading={isSearching}
      error={error}
      onRetry={retrySearch}
      emptyState={
        <NoResults query={query} providerStatus={providerStatus} onRetry={searchProviders} />
      }
      footer={
        titles.length > 0 && (
          <ProviderSearchFooter status={providerStatus} onSearch={searchProviders} />
        )
      }
    />
  );
}
