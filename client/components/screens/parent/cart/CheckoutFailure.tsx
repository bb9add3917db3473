import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { useCartActions } from "@/hooks/cart";
import { useCheckout } from "@/hooks/checkout";
import { findLine, type CartLine } from "@/utils/cartLines";

/** Why the last checkout did not end in an order, with the one-tap fix if there is one. */
export function CheckoutFailure() {
  const { t } = useTranslation();
  const { failure, clearFailure, cancel } = useCheckout();
  const { changeLines } = useCartActions();
  if (!failure) return null;
  const problems = (failure.details ?? []) as Schema<"CartLineProblem">[];

  /** An action that replaces each line that the server named with the result of fixLine. */
  function buildFix(
    label: string,
    fixLine: (line: CartLine, problem: Schema<"CartLineProblem">) => CartLine[],
  ) {
    function applyFix() {
      changeLines((lines) =>
        lines.flatMap((line) => {
          const problem = findLine(problems, line);
          return problem ? fixLine(line, problem) : line;
        }),
      );
      clearFailure();
    }
    return { label, onPress: applyFix };
  }

  const removeLines = buildFix(t("common.remove"), () => []);
  const actions: Record<string, { label: string; onPress(): void }> = {
    item_unavailable: removeLines,
    invalid_variant: removeLines,
    price_changed: buildFix(t("checkout.updatePrices"), (line, { priceCents }) => [
      { ...line, product: { ...line.product, priceCents } },
    ]),
    duplicate_book: buildFix(t("checkout.buyAnyway"), (line) => [
      { ...line, confirmDuplicate: true },
    ]),
    payment_in_progress: { label: t("checkout.cancelOther"), onPress: cancel },
  };
  return <Banner tone="danger" message={failure.message} action={actions[failure.code]} />;
}
