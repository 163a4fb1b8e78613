import { GENRES } from "@backrow/domain/genres";
import { STREAMING_SERVICES } from "@backrow/domain/streamingServices";
import { partition, xor } from "es-toolkit";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { GENRE_STYLES } from "../../theme";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { Pill } from "../common/Pill";
import { RowGroup } from "../common/RowGroup";
import { SegmentedControl } from "../common/SegmentedControl";
import { SettingsRow } from "../common/SettingsRow";
import { FilterSection } from "./FilterSection";
import { RangeSlider } from "./RangeSlider";

const FIRST_YEAR = 1940;

export function TypeField({ control }) {
  const { t } = useTranslation("discover", { keyPrefix: "filter.type" });
  const { field } = useController({ control, name: "type" });
  const options = [
    { value: null, label: t("any"), icon: "albums" },
    { value: "movie", label: t("movie"), icon: "film" },
    { value: "show", label: t("show"), icon: "tv" },
  ];
  return <SegmentedControl options={options} value={field.value} onChange={field.onChange} />;
}

/** options are the props of each Chip, with its `value`. */
function CheckboxChips({ control, name, options, isScrollable }) {
  const { field } = useController({ control, name });
  return (
    <ChipGroup isScrollable={isScrollable}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="checkbox"
          isSelected={field.value.includes(value)}
          onPress={() => field.onChange(xor(field.value, [value]))}
          {...chipProps}
        />
      ))}
    </ChipGroup>
  );
}

export function GenresField({ control }) {
  const { t } = useTranslation("discover");
  const options = GENRES.map((genre) => ({ value: genre, label: genre, ...GENRE_STYLES[genre] }));
  return (
    <FilterSection title={t("filter.genres")}>
      <CheckboxChips control={control} name="genres" options={options} />
    </FilterSection>
  );
}

/** Lists the user's own services first. For a free user it is a locked row. */
export function ServicesField({ control, onUpgrade }) {
  const { t } = useTranslation("discover", { keyPrefix: "filter.services" });
  const { user, limits } = useAccount();
  if (!limits.platformFilter) {
    return (
      <RowGroup>
        <SettingsRow
          icon="play-circle"
          color="pro"
          label={t("title")}
          description={t("description")}
          trailing={<Pill icon="lock-closed" color="pro" label={t("pro")} />}
          onPress={onUpgrade}
        />
      </RowGroup>
    );
  }
  const options = partition(STREAMING_SERVICES, ({ id }) => user.services.includes(id))
    .flat()
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FilterSection title={t("title")}>
      <CheckboxChips isScrollable control={control} name="serviceIds" options={options} />
    </FilterSection>
  );
}

/** A thumb at its end of the slider leaves that side of the range open. */
export function YearRangeField({ control }) {
  const { t } = useTranslation("discover", { keyPrefix: "filter.years" });
  const { value: minYear, onChange: setMinYear } = useController({
    control,
    name: "minYear",
  }).field;
  const { value: maxYear, onChange: setMaxYear } = useController({
    control,
    name: "maxYear",
  }).field;
  const currentYear = new Date().getFullYear();

  function getSummary() {
    if (minYear === null) {
      return maxYear === null ? t("any") : t("until", { maxYear });
    }
    return maxYear === null ? t("since", { minYear }) : t("range", { minYear, maxYear });
  }

  function handleChange([lowYear, highYear]) {
    setMinYear(lowYear === FIRST_YEAR ? null : lowYear);
    setMaxYear(highYear === currentYear ? null : highYear);
  }

  return (
    <FilterSection title={t("title")} summary={getSummary()}>
      <RangeSlider
        min={FIRST_YEAR}
        max={currentYear}
        value={[minYear ?? FIRST_YEAR, maxYear ?? currentYear]}
        labels={[t("earliest"), t("latest")]}
        onChange={handleChange}
      />
    </FilterSection>
  );
}

/** Selects one of values, or null for any. */
export function ChoiceField({ control, name, values, formatValue = String }) {
  const { t } = useTranslation("discover", { keyPrefix: `filter.${name}` });
  const { field } = useController({ control, name });
  return (
    <FilterSection title={t("title")}>
      <ChipGroup isScrollable>
        {[null, ...values].map((value) => (
          <Chip
            key={value}
            role="radio"
            label={value === null ? t("any") : formatValue(value)}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
