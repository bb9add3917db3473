import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { useCartActions } from "@/hooks/cart";
import { useCheckout } from "@/hooks/checkout";
import { findLine } from "@/utils/cartLines";

/** Why the last checkout did not end in an order, when no line shows the cause. */
export function CheckoutFailure() {
  const { t } = useTranslation();
  const { failure, clearFailure, cancel } = useCheckout();
  const { changeLines } = useCartActions();
  if (!failure) return null;

  // Only checkout sees a book in the other parent's pending order.
  function confirmDuplicates() {
    const duplicates = failure?.details as Schema<"CartLineProblem">[];
    changeLines((lines) =>
      lines.map((line) =>
        findLine(duplicates, line) ? { ...line, confirmDuplicate: true } : line,
      ),
    );
    clearFailure();
  }

  const actions: Record<string, { label: string; onPress(): void }> = {
    duplicate_book: { label: t("checkout.buyAnyway"), onPress: confirmDuplicates },
    payment_in_progress: { label: t("checkout.cancelOther"), onPress: cancel },
  };
  return <Banner tone="danger" message={failure.message} action={actions[failure.code]} />;
}
