import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useReceiveDropOffMutation, type DropOff } from "@/hooks/dropOffs";
import { showSnackbar } from "@/stores/snackbar";
import { playSuccessHaptic } from "@/utils/feedback";
import { formatPrice } from "@/utils/format";

import { DropOffSummary } from "./DropOffSummary";

export function ReceiveDropOffForm({ dropOff, onSaved }: { dropOff: DropOff; onSaved(): void }) {
  const { t } = useTranslation();
  const receiveMutation = useReceiveDropOffMutation(dropOff.id);
  const canRestock = dropOff.area === "uniform";
  const [disposition, setDisposition] = useState<Schema<"DropOffDisposition">>(
    canRestock ? "restock" : "forward",
  );
  const supplier = dropOff.supplierName;

  function submit() {
    receiveMutation.mutate(disposition, {
      onSuccess: ({ isHeld, number, kind }) => {
        playSuccessHaptic();
        showSnackbar({
          message: isHeld
            ? t("staffReturns.held")
            : t(`staffReturns.receive.saved.${kind}`, { number }),
        });
        onSaved();
      },
    });
  }

  return (
    <>
      <DropOffSummary dropOff={dropOff} />
      <RowGroup role="radiogroup" aria-label={t("staffReturns.disposition.label")}>
        <RadioRow
          icon="shirt-outline"
          title={t("staffReturns.disposition.restock.title")}
          subtitle={t(`staffReturns.disposition.restock.${canRestock ? "hint" : "uniformsOnly"}`)}
          isSelected={disposition === "restock"}
          isDisabled={!canRestock}
          onSelect={() => setDisposition("restock")}
        />
        <RadioRow
          icon="cube-outline"
          title={t("staffReturns.disposition.forward.title")}
          subtitle={t("staffReturns.disposition.forward.hint", { supplier })}
          isSelected={disposition === "forward"}
          onSelect={() => setDisposition("forward")}
        />
      </RowGroup>
      <Banner
        tone="info"
        icon="information-circle"
        message={t(`staffReturns.receive.outcome.${dropOff.kind}`, {
          total: formatPrice(dropOff.refundCents),
          supplier,
        })}
      />
      <ErrorBanner error={receiveMutation.error} />
      <Button
        label={t("staffReturns.receive.submit")}
        isBusy={receiveMutation.isPending}
        onPress={submit}
      />
    </>
  );
}
