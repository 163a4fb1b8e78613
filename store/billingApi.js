import { purchasePro, restorePro, syncEntitlement } from "../services/purchases";
import { api } from "./api";

export const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProducts: build.query({ query: () => (context) => context.billing.getProducts() }),
    purchasePro: build.mutation({
      query: (productId) => (context) => purchasePro(context, productId),
    }),
    restorePro: build.mutation({ query: () => restorePro }),
    syncEntitlement: build.mutation({
      query: (user) => (context) => syncEntitlement(context, user),
    }),
  }),
});

export const { useGetProductsQuery, usePurchaseProMutation, useRestoreProMutation } = billingApi;
