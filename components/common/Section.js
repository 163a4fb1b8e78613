import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { SectionHeader } from "./SectionHeader";

export function Section({ children, style, ...headerProps }) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
