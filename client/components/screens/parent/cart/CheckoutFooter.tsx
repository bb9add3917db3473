import { router } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RowContent } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useAddressesQuery, useDeliveryAddress } from "@/hooks/addresses";
import { useCart } from "@/hooks/cart";
import { useCheckout } from "@/hooks/checkout";
import { useServices } from "@/services/ServicesContext";
import { describeAddress } from "@/utils/address";
import { sumLineCents } from "@/utils/cartLines";
import { formatPrice } from "@/utils/format";

import { CheckoutFailure } from "./CheckoutFailure";

type CheckoutFooterProps = { problemCount: number; isOffline: boolean };

export function CheckoutFooter({ problemCount, isOffline }: CheckoutFooterProps) {
  const { t } = useTranslation();
  const { paymentSheet } = useServices();
  const checkout = useCheckout();
  const totalCents = useCart((cart) => sumLineCents(cart.lines));
  const address = useDeliveryAddress();
  const areAddressesLoaded = useAddressesQuery().data !== undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasProblems = problemCount > 0;

  // Once the marked lines are fixed, the refusal that they caused no longer applies.
  const clearFailure = useEffectEvent(checkout.clearFailure);
  useEffect(() => (hasProblems ? () => clearFailure() : undefined), [hasProblems]);

  return (
    <>
      {isOffline && <Banner icon="cloud-offline-outline" message={t("checkout.offline")} />}
      {!isOffline && hasProblems && (
        <Banner
          tone="warning"
          message={t(checkout.failure ? "checkout.refused" : "checkout.blocked", {
            count: problemCount,
          })}
        />
      )}
      {!isOffline && !hasProblems && <CheckoutFailure />}
      <View className="flex-row items-center gap-3">
        <RowContent
          title={t("common.total")}
          subtitle={t("cart.included")}
          trailing={<AppText variant="headline">{formatPrice(totalCents)}</AppText>}
        />
      </View>
      <Button
        icon="lock-closed"
        label={t("checkout.start")}
        isDisabled={isOffline || hasProblems || !areAddressesLoaded}
        isBusy={checkout.phase === "submitting"}
        onPress={() => (address ? setIsSheetOpen(true) : router.push("/addresses/new"))}
      />
      {address && (
        <Sheet
          title={t("checkout.sheetTitle")}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText variant="secondary">
            {t("checkout.deliveryTo", { address: describeAddress(address).title })}
          </AppText>
          <paymentSheet.Form
            totalCents={totalCents}
            onSubmit={(paymentToken) => {
              setIsSheetOpen(false);
              checkout.submit(address.id, paymentToken);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
