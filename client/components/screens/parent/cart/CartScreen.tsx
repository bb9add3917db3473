import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { LegalLinks } from "@/components/cards/LegalLinks";
import { PupilSection } from "@/components/cards/PupilSection";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useCart } from "@/hooks/cart";
import { useCheckout } from "@/hooks/checkout";
import { hideSnackbar } from "@/stores/snackbar";
import { getLineKey, sumLineCents } from "@/utils/cartLines";
import { groupItems } from "@/utils/collections";

import { CartLineRow } from "./CartLineRow";
import { CheckoutFooter } from "./CheckoutFooter";
import { DeliveryAddress } from "./DeliveryAddress";
import { PendingPaymentFooter } from "./PendingPaymentFooter";
import { useCartValidation } from "./useCartValidation";

export function CartScreen() {
  const { t } = useTranslation();
  const lines = useCart((cart) => cart.lines);
  const isCheckingPayment = useCheckout().phase === "checking";
  const { productsById, getProblem, isOffline, refresh } = useCartValidation(lines);
  // The shop's "View cart" snackbar would otherwise cover the lines.
  useEffect(hideSnackbar, []);
  const footer = isCheckingPayment ? (
    <PendingPaymentFooter />
  ) : (
    lines.length > 0 && (
      <CheckoutFooter problemCount={lines.filter(getProblem).length} isOffline={isOffline} />
    )
  );
  return (
    <Screen title={t("cart.title")} footer={footer}>
      {lines.length === 0 ? (
        <ScrollBody>
          <IllustratedMessage
            illustration="case"
            title={t("cart.empty.title")}
            message={t("cart.empty.message")}
            action={{ label: t("common.seeBookLists"), onPress: () => router.dismissTo("/") }}
          />
        </ScrollBody>
      ) : (
        <ScrollBody onRefresh={refresh}>
          {groupItems(lines, (line) => line.pupilId).map((pupilLines) => (
            <PupilSection
              key={pupilLines[0].pupilId}
              pupilId={pupilLines[0].pupilId}
              pupilName={pupilLines[0].pupilName}
              subtotalCents={sumLineCents(pupilLines)}
            >
              {pupilLines.map((line) => (
                <CartLineRow
                  key={getLineKey(line)}
                  line={line}
                  problem={getProblem(line)}
                  currentProduct={productsById[line.productId]}
                />
              ))}
            </PupilSection>
          ))}
          <DeliveryAddress />
          <LegalLinks />
        </ScrollBody>
      )}
    </Screen>
  );
}
