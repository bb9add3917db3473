import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { toRequestError } from "@/api/errors";
import type { Schema } from "@/api/types";
import { useAccount } from "@/hooks/account";
import { useCounterSaleMutation } from "@/hooks/counterSales";
import { EMPTY_SALE_DRAFT, updateSaleDraft } from "@/stores/saleDraft";
import { showSnackbar } from "@/stores/snackbar";
import { playErrorHaptic, playSuccessHaptic } from "@/utils/feedback";
import { formatPrice } from "@/utils/format";

import { useSaleDraft } from "./useSaleDraft";

/** These prove that the key recorded no sale. A 401 does not: an earlier attempt may have. */
const FINAL_REFUSAL_STATUSES = [404, 409, 422];

/** Sends the draft. Its request is stored first, so that every retry carries the same idempotency key. */
export function useRecordSale() {
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const { lines, totalCents, pendingSale } = useSaleDraft();
  const saleMutation = useCounterSaleMutation();
  const clearDraft = () => updateSaleDraft(accountId, () => EMPTY_SALE_DRAFT);

  async function sendSale(request: Schema<"CounterSaleInput">) {
    updateSaleDraft(accountId, () => ({ lines, pendingSale: request }));
    try {
      const sale = await saleMutation.mutateAsync(request);
      clearDraft();
      playSuccessHaptic();
      showSnackbar({
        message: t(`counterSale.recorded.${sale.paymentMethod}`, {
          number: sale.number,
          total: formatPrice(sale.totalCents),
        }),
      });
    } catch (error) {
      playErrorHaptic();
      const { status = 0, message } = toRequestError(error);
      if (FINAL_REFUSAL_STATUSES.includes(status))
        updateSaleDraft(accountId, () => ({ lines, refusalMessage: message }));
    }
  }

  return {
    isSending: saleMutation.isPending,
    recordSale: (paymentMethod: Schema<"CounterPaymentMethod">) =>
      sendSale(
        pendingSale ?? {
          idempotencyKey: randomUUID(),
          paymentMethod,
          expectedTotalCents: totalCents,
          lines: lines.map(({ productId, variant, qty }) => ({ productId, variant, qty })),
        },
      ),
    discardPendingSale: clearDraft,
  };
}
