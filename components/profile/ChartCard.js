import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Card } from "../common/Card";
import { SectionHeader } from "../common/SectionHeader";

export function ChartCard({ title, subtitle, trailing, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <SectionHeader title={title} subtitle={subtitle} style={styles.titles} />
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
});
