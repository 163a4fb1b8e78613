import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useProPurchase } from "../../hooks/useProPurchase";
import { useGetProductsQuery } from "../../store/billingApi";
import { getErrorMessage } from "../../translations/errorMessage";
import { formatDate } from "../../utils/format";
import { formatPrice } from "../../utils/prices";
import { LegalLinks } from "../auth/LegalLinks";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { Screen } from "../common/Screen";
import { PlanComparison } from "./PlanComparison";
import { PlanPicker, PlanPickerSkeleton } from "./PlanPicker";
import { ProHero } from "./ProHero";

const NOTICE_STATUSES = {
  offline: "warning",
  "purchase-cancelled": "info",
  "purchase-not-found": "info",
  "purchase-unconfirmed": "warning",
};

function PurchaseActions({ product }) {
  const { t } = useTranslation("pro");
  const { purchaseProduct, restorePurchase, isPurchasing, isRestoring, isUnconfirmed, error } =
    useProPurchase();
  return (
    <>
      {error && (
        <Notice status={NOTICE_STATUSES[error.code] ?? "error"} message={getErrorMessage(error)} />
      )}
      <Button
        variant="pro"
        label={t("paywall.purchase", { price: formatPrice(product) })}
        isLoading={isPurchasing}
        isDisabled={isRestoring || isUnconfirmed}
        onPress={() => purchaseProduct(product.id)}
      />
      <Button
        variant="ghost"
        size="small"
        label={t("paywall.restore")}
        isLoading={isRestoring}
        isDisabled={isPurchasing}
        onPress={restorePurchase}
      />
    </>
  );
}

/** The paywall as a user without Pro sees it. */
export function ProOffer({ header }) {
  const { t } = useTranslation("pro");
  const { user } = useAccount();
  const { data: products, error, isFetching, refetch } = useGetProductsQuery();
  const [selectedProductId, setSelectedProductId] = useState(null);
  const product = products?.find(({ id }) => id === selectedProductId) ?? products?.[0];

  function renderFooter() {
    if (product) return <PurchaseActions product={product} />;
    if (isFetching) return null;
    return (
      <Notice
        status="warning"
        title={t("paywall.unavailableTitle")}
        message={error ? getErrorMessage(error) : t("errors.store-unavailable")}
        actionLabel={t("common:retry")}
        onAction={refetch}
      />
    );
  }

  return (
    <Screen isScrollable header={header} footer={renderFooter()}>
      {user.proExpiresAt !== null && (
        <Notice message={t("paywall.lapsed", { date: formatDate(user.proExpiresAt) })} />
      )}
      <ProHero title={t("paywall.headline")} subtitle={t("paywall.tagline")} />
      {product && (
        <PlanPicker
          products={products}
          selectedProductId={product.id}
          onChange={setSelectedProductId}
        />
      )}
      {!product && isFetching && <PlanPickerSkeleton />}
      <PlanComparison />
      <LegalLinks note={t("paywall.terms")} />
    </Screen>
  );
}
