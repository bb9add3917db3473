import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router, usePathname } from "expo-router";
import { t } from "i18next";
import { createContext, use, useRef, useState } from "react";

import { RequestError, toRequestError } from "@/api/errors";
import { useApiMutation } from "@/api/queryHooks";
import { invalidatePaths } from "@/api/queryKeys";
import type { Schema } from "@/api/types";
import { useServices } from "@/services/ServicesContext";
import { updateCart } from "@/stores/cart";
import { showSnackbar } from "@/stores/snackbar";
import { subtractPaidLines, sumLineCents, toRequestLine } from "@/utils/cartLines";
import { playErrorHaptic, playSuccessHaptic } from "@/utils/feedback";

import { useAccount } from "./account";
import { useCart } from "./cart";

// Each replay of a pending payment queries the bank, so the interval grows while the parent types.
const FAST_REPLAY_COUNT = 10;
const FAST_REPLAY_INTERVAL_MS = 2000;
const SLOW_REPLAY_INTERVAL_MS = 5000;

/** An expired session, or a proxy's timeout or rate limit: none of them says whether the card was charged. */
const INCONCLUSIVE_STATUSES = [401, 408, 429];

type CheckoutRequest = Schema<"CheckoutRequest">;

/**
 * The checkout state machine. Submitting only saves the request with the cart; the query below sends
 * it, and repeats it with the same key until the server knows the outcome. A restart therefore resumes
 * the same payment. It is mounted once, above the parent's screens.
 */
export function useCheckoutMachine() {
  const { api, paymentSheet } = useServices();
  const queryClient = useQueryClient();
  const accountId = useAccount().id;
  const isCartOpen = usePathname() === "/cart";
  const pendingRequest = useCart((cart) => cart.pendingCheckout);
  const [failure, setFailure] = useState<RequestError | null>(null);
  // The bank's page opens by itself once after "Pay", and not after a restart.
  const shouldOpenBankPageRef = useRef(false);

  function completeCheckout(request: CheckoutRequest, orderId: string) {
    updateCart(accountId, ({ lines }) => ({
      lines: subtractPaidLines(lines, request.lines),
      pendingCheckout: undefined,
    }));
    void invalidatePaths(queryClient, ["/pupils", "/orders", "/licences", "/products"]);
    playSuccessHaptic();
    if (isCartOpen) return router.replace(`/orders/${orderId}?isJustPaid=true`);
    const action = {
      label: t("checkout.viewOrder"),
      onPress: () => router.push(`/orders/${orderId}`),
    };
    showSnackbar({ message: t("checkout.paid"), action });
  }

  function failCheckout(error: RequestError) {
    updateCart(accountId, () => ({ pendingCheckout: undefined }));
    setFailure(error);
    playErrorHaptic();
    if (!isCartOpen) showSnackbar({ message: error.message });
  }

  async function sendCheckout(request: CheckoutRequest): Promise<Schema<"CheckoutResult">> {
    try {
      const result = await api.sendRequest("post", "/checkout", { body: request });
      if (!result.pending) paymentSheet.closeAuthorization();
      if (result.orderId) completeCheckout(request, result.orderId);
      if (result.declined)
        failCheckout(new RequestError({ code: "declined", message: result.reason ?? "" }));
      if (result.authorizationUrl && shouldOpenBankPageRef.current) {
        shouldOpenBankPageRef.current = false;
        void paymentSheet.openAuthorization(result.authorizationUrl);
      }
      return result;
    } catch (cause) {
      // Without a definite refusal the card may have been charged, so the request is kept for a replay.
      const error = toRequestError(cause);
      const isInconclusive = INCONCLUSIVE_STATUSES.some((status) => status === error.status);
      if (error.isRefusal && !isInconclusive) failCheckout(error);
      return { pending: true };
    }
  }

  const replay = useQuery({
    queryKey: ["checkout", pendingRequest?.idempotencyKey],
    queryFn: pendingRequest ? () => sendCheckout(pendingRequest) : skipToken,
    refetchInterval: ({ state }) =>
      state.dataUpdateCount < FAST_REPLAY_COUNT ? FAST_REPLAY_INTERVAL_MS : SLOW_REPLAY_INTERVAL_MS,
    refetchOnWindowFocus: "always",
  });

  const cancellation = useApiMutation({
    send: (client) =>
      client.sendRequest("post", "/checkout/cancellation", {}).catch((error: RequestError) => {
        // 404: the payment has already ended, and the replay reports how.
        if (error.status !== 404) throw error;
      }),
    invalidates: ["/pupils", "/orders", "/licences"],
    onSuccess: () => (pendingRequest ? replay.refetch() : setFailure(null)),
  });

  function submit(addressId: string, paymentToken?: string) {
    setFailure(null);
    shouldOpenBankPageRef.current = true;
    updateCart(accountId, ({ lines, pendingCheckout }) => ({
      pendingCheckout: pendingCheckout ?? {
        idempotencyKey: randomUUID(),
        addressId,
        paymentToken,
        expectedTotalCents: sumLineCents(lines),
        lines: lines.map(toRequestLine),
      },
    }));
  }

  return {
    phase: !pendingRequest ? "idle" : replay.data ? "checking" : "submitting",
    /** Why the last attempt did not end in an order. */
    failure,
    authorizationUrl: replay.data?.authorizationUrl,
    isCancelling: cancellation.isPending,
    submit,
    cancel: () => cancellation.mutate(),
    clearFailure: () => setFailure(null),
  } as const;
}

export const CheckoutContext = createContext<ReturnType<typeof useCheckoutMachine> | null>(null);

export function useCheckout() {
  const checkout = use(CheckoutContext);
  if (!checkout) throw new Error("useCheckout requires a CheckoutContext provider");
  return checkout;
}
