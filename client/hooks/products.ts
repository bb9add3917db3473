import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useApiQuery, usePagedQuery } from "@/api/queryHooks";
import { buildQueryKey } from "@/api/queryKeys";
import type { Schema } from "@/api/types";
import { useServices } from "@/services/ServicesContext";
import type { CartProductsById } from "@/utils/cartProblems";

type ProductFilter = { pupilId: string; area?: Schema<"Area">; search?: string };

export function useProductsQuery(filter: ProductFilter) {
  return usePagedQuery("/products", { query: filter });
}

export function useProductQuery(productId: string) {
  // The response includes marks and purchases, which the other parent can change at any time.
  return useApiQuery("/products/{id}", { path: { id: productId } }, { staleTime: 0 });
}

/** The current state of the products in the cart. */
export function useCartProductsQuery(cartProductIds: string[]) {
  const { api } = useServices();
  const productIds = [...new Set(cartProductIds)].sort();
  return useQuery({
    // Keyed under "/products", so that whatever invalidates the shop also rechecks the cart.
    queryKey: buildQueryKey("/products", { productIds }),
    queryFn: async (): Promise<CartProductsById> => {
      const { items } = await api.sendRequest("post", "/cart/products", { body: { productIds } });
      return Object.fromEntries(
        productIds.map((id) => [id, items.find((product) => product.id === id) ?? null]),
      );
    },
    enabled: productIds.length > 0,
    placeholderData: keepPreviousData,
    // An earlier visit's response could be older than the prices on the lines.
    gcTime: 0,
  });
}
