import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useTheme } from "../../theme";
import { formatDate, formatDateTime } from "../../utils/format";
import { Icon } from "./Icon";
import { SelectField } from "./SelectField";

/** Android has no combined picker, so mode "datetime" opens the time dialog after the date's. */
function openAndroidDialogs({ mode, onChange, ...dateOptions }) {
  function handleDateChange(_event, date) {
    if (mode === "date") {
      onChange(date);
    } else {
      DateTimePickerAndroid.open({
        mode: "time",
        value: date,
        onValueChange: (_timeEvent, dateTime) => onChange(dateTime),
      });
    }
  }
  DateTimePickerAndroid.open({ ...dateOptions, mode: "date", onValueChange: handleDateChange });
}

export function DateTimeField({
  label,
  value,
  onChange,
  mode = "date",
  minimumDate,
  maximumDate,
  error,
  style,
}) {
  const { colors, isDark } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      openAndroidDialogs({ value, mode, minimumDate, maximumDate, onChange });
    } else {
      setIsExpanded(!isExpanded);
    }
  }

  return (
    <SelectField
      label={label}
      valueText={mode === "date" ? formatDate(value) : formatDateTime(value)}
      leading={<Icon name="calendar-outline" size={19} color="accent" />}
      error={error}
      isExpanded={isExpanded}
      onPress={handlePress}
      style={style}
    >
      {isExpanded && (
        <DateTimePicker
          display="inline"
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={colors.accent}
          themeVariant={isDark ? "dark" : "light"}
          onValueChange={(_event, date) => onChange(date)}
        />
      )}
    </SelectField>
  );
}
