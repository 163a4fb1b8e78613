import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, getTint, radius, spacing } from "../../theme";
import { computeSavingsPercent, formatMonthlyPrice, formatPrice } from "../../utils/prices";
import { Card } from "../common/Card";
import { GradientFill } from "../common/GradientFill";
import { Icon } from "../common/Icon";
import { Skeleton } from "../common/Skeleton";
import { Text } from "../common/Text";

const OPTION_HEIGHT = 92;

function PlanOption({ product, savingsPercent, isSelected, onPress }) {
  const { t } = useTranslation("pro");
  const styles = useStyles();
  const plan = t(`paywall.plans.${product.period}`);
  const savings =
    savingsPercent > 0 ? t("paywall.savings", { percent: savingsPercent }) : undefined;
  return (
    <Card
      accessibilityRole="radio"
      accessibilityLabel={t("paywall.planLabel", { plan, price: formatPrice(product) })}
      accessibilityHint={savings}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.fill, styles.option, isSelected && styles.selected]}
    >
      <View style={styles.heading}>
        <Text variant="section" style={styles.fill}>
          {plan}
        </Text>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          color={isSelected ? "pro" : "placeholder"}
        />
      </View>
      <Text variant="small" weight="semiBold">
        {formatPrice(product)}
      </Text>
      <Text variant="caption" weight="regular" color="textSecondary">
        {product.period === "month" ? t("paywall.billedMonthly") : formatMonthlyPrice(product)}
      </Text>
      {savings && (
        <View style={styles.savings}>
          <GradientFill gradient="proFill" />
          <Text variant="caption" color="onFill">
            {savings}
          </Text>
        </View>
      )}
    </Card>
  );
}

export function PlanPicker({ products, selectedProductId, onChange }) {
  const { t } = useTranslation("pro");
  const styles = useStyles();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t("paywall.plansLabel")}
      style={styles.options}
    >
      {products.map((product) => (
        <PlanOption
          key={product.id}
          product={product}
          savingsPercent={computeSavingsPercent(product, products)}
          isSelected={product.id === selectedProductId}
          onPress={() => onChange(product.id)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.options}>
      <Skeleton height={OPTION_HEIGHT} borderRadius={radius.card} style={styles.fill} />
      <Skeleton height={OPTION_HEIGHT} borderRadius={radius.card} style={styles.fill} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: "row", gap: spacing.md, marginTop: spacing.xs },
  fill: { flex: 1 },
  option: { minHeight: OPTION_HEIGHT, gap: 2, padding: spacing.md, borderWidth: 2 },
  selected: { borderColor: colors.pro, backgroundColor: getTint(colors.pro) },
  heading: { flexDirection: "row", alignItems: "center" },
  savings: {
    position: "absolute",
    top: -12,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
}));
