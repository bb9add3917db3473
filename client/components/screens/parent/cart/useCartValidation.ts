import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { invalidatePaths } from "@/api/queryKeys";
import { useCheckout } from "@/hooks/checkout";
import { useIsQueryOffline } from "@/hooks/connectivity";
import { useCartProductsQuery } from "@/hooks/products";
import { usePupilsQuery } from "@/hooks/pupils";
import type { CartLine } from "@/utils/cartLines";
import { findLineProblem } from "@/utils/cartProblems";

/** Compares the lines with the server's current data, when the cart opens and after a refused checkout. */
export function useCartValidation(lines: CartLine[]) {
  const queryClient = useQueryClient();
  const { phase, failure } = useCheckout();
  const linkedPupilIds = usePupilsQuery().data?.map((pupil) => pupil.id);
  const productsQuery = useCartProductsQuery(lines.map((line) => line.productId));
  const productsById = productsQuery.data ?? {};
  const isOffline = useIsQueryOffline(productsQuery);

  const refresh = useCallback(
    () => invalidatePaths(queryClient, ["/products", "/pupils", "/me/addresses"]),
    [queryClient],
  );
  useEffect(() => {
    if (failure?.isRefusal) void refresh();
  }, [failure, refresh]);

  return {
    productsById,
    isOffline,
    refresh,
    /** A payment in progress has passed validation, and would make its own books look like duplicates. */
    getProblem: (line: CartLine) =>
      phase === "idle" ? findLineProblem(line, { lines, productsById, linkedPupilIds }) : undefined,
  };
}
