import { Text as NativeText } from "react-native";
import { MAX_FONT_SCALE, fonts, typography, useTheme } from "../../theme";

export function Text({ variant = "body", color = "text", weight, align, style, ...textProps }) {
  const { colors, textColors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: textColors[color] ?? colors[color] ?? color },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
