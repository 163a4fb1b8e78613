import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { SectionHeader } from "../common/SectionHeader";

export function Section({ children, ...headerProps }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
