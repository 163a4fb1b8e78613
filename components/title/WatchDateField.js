import { getCalendarDate } from "@backrow/domain/watchEntries";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { DateTimeField } from "../common/DateTimeField";

/** Edits a YYYY-MM-DD date that is not later than today. */
export function WatchDateField({ value, onChange, error, style }) {
  const { t } = useTranslation("title");
  const [now] = useState(() => new Date());
  const shortcuts = { today: getCalendarDate(now), yesterday: getCalendarDate(subDays(now, 1)) };

  return (
    <View style={[styles.field, style]}>
      <DateTimeField
        label={t("viewings.date")}
        value={parseISO(value)}
        maximumDate={now}
        error={error}
        onChange={(date) => onChange(getCalendarDate(date))}
      />
      <ChipGroup>
        {Object.entries(shortcuts).map(([name, date]) => (
          <Chip
            key={name}
            label={t(`viewings.${name}`)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
