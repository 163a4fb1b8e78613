import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

export function SearchField({ value, onChangeText, placeholder, ...textFieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      accessibilityLabel={placeholder}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== "" && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t("clearSearch")}
            onPress={() => onChangeText("")}
            style={styles.clearButton}
          />
        )
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -10 },
});
