import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { PaymentFormProps } from "@/services/paymentSheet";
import { formatPrice } from "@/utils/format";

/** Confirms the total. The card is entered on the bank's own page. */
export function BankPaymentForm({ totalCents, onSubmit }: PaymentFormProps) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="card-outline" tone="brand" />}
          title={t("checkout.card")}
          subtitle={t("checkout.cardMessage")}
        />
      </RowGroup>
      <Button
        icon="lock-closed"
        label={t("checkout.pay", { total: formatPrice(totalCents) })}
        onPress={() => onSubmit()}
      />
    </>
  );
}
