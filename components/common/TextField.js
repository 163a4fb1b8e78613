import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { MAX_FONT_SCALE, createStyles, fonts, radius, spacing, useTheme } from "../../theme";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export function TextField({
  label,
  icon,
  error,
  hint,
  trailing,
  isPassword = false,
  hasCounter = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value = "", maxLength, multiline } = inputProps;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      counter={hasCounter && `${value.length}/${maxLength}`}
      style={style}
    >
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={19} color={isFocused ? "accent" : "textSecondary"} />}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: "none", autoCorrect: false })}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "hidePassword" : "showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: "top" },
  revealButton: { marginRight: -10 },
}));
