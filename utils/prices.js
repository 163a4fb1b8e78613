import { i18n } from "../translations";

const MONTH_COUNTS = { month: 1, year: 12 };

function getMonthlyPrice({ price, period }) {
  return price / MONTH_COUNTS[period];
}

/** Returns "$29.99 a year". */
export function formatPrice({ price, currency, period }) {
  const amount = price.toLocaleString(i18n.language, { style: "currency", currency });
  return i18n.t(`pro:paywall.prices.${period}`, { price: amount });
}

export function formatMonthlyPrice(product) {
  return formatPrice({ ...product, price: getMonthlyPrice(product), period: "month" });
}

/** Returns how much less product costs per month than the dearest of products, rounded down. */
export function computeSavingsPercent(product, products) {
  const maxMonthlyPrice = Math.max(...products.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(product) / maxMonthlyPrice));
}
