import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import {
  bankPaymentSheet,
  type PaymentFormProps,
  type PaymentSheet,
} from "@/services/paymentSheet";
import { formatPrice } from "@/utils/format";

const TEST_CARDS = [
  { token: "test_approved", title: "Test card 4242", subtitle: "Approved" },
  { token: "test_declined", title: "Test card 0002", subtitle: "Declined" },
  { token: "test_challenge", title: "Test card 3220", subtitle: "Opens the bank's page" },
  { token: "test_timeout", title: "Test card 0119", subtitle: "Charged, then times out" },
];

function TestCardForm({ totalCents, onSubmit }: PaymentFormProps) {
  const { t } = useTranslation();
  const [selectedToken, setSelectedToken] = useState("test_approved");
  return (
    <>
      <RowGroup role="radiogroup">
        {TEST_CARDS.map(({ token, title, subtitle }) => (
          <RadioRow
            key={token}
            icon="card-outline"
            title={title}
            subtitle={subtitle}
            isSelected={token === selectedToken}
            onSelect={() => setSelectedToken(token)}
          />
        ))}
      </RowGroup>
      <Button
        icon="lock-closed"
        label={t("checkout.pay", { total: formatPrice(totalCents) })}
        onPress={() => onSubmit(selectedToken)}
      />
    </>
  );
}

export const fakePaymentSheet: PaymentSheet = {
  ...bankPaymentSheet,
  Form: TestCardForm,
  // A browser cannot follow the deep link that ends an auth session.
  ...(Platform.OS === "web" && { openAuthorization: (url) => openBrowserAsync(url) }),
};
