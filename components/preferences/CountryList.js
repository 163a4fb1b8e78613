import { partition } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { searchCountries } from "../../utils/countries";
import { EmptyState } from "../common/EmptyState";
import { OptionRow } from "../common/OptionRow";
import { SearchField } from "../common/SearchField";
import { VirtualList } from "../common/VirtualList";
import { CountryFlag } from "./CountryFlag";

/** A searchable list of all countries, with the initially selected one first. */
export function CountryList({ value, onChange }) {
  const { t } = useTranslation("onboarding");
  const [query, setQuery] = useState("");
  const [initialCode] = useState(value);
  const countries = partition(searchCountries(query), ({ code }) => code === initialCode).flat();

  return (
    <View style={styles.container}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t("country.search")}
        style={styles.search}
      />
      <VirtualList
        data={countries}
        gap={spacing.sm}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            label={name}
            leading={<CountryFlag code={code} />}
            isSelected={code === value}
            onPress={() => onChange(code)}
          />
        )}
        emptyState={
          <EmptyState
            icon="earth"
            title={t("country.emptyTitle")}
            message={t("country.emptyMessage")}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
  search: { paddingHorizontal: spacing.gutter },
});
