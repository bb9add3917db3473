import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { InputFrame } from "@/components/ui/InputFrame";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { WrappedChips } from "@/components/ui/WrappedChips";
import { useProductStockQuery, useStockMoveMutation, type StockItem } from "@/hooks/stock";
import { showSnackbar } from "@/stores/snackbar";
import { playSuccessHaptic } from "@/utils/feedback";
import { formatItemName, isSameSize } from "@/utils/stockItems";

import { ItemSummary } from "../ItemSummary";
import { QtyInput } from "./QtyInput";

const ADDITION_REASONS = ["delivery", "adjust", "return"] as const;
/** Sales go through the counter, where they have a price. */
const REMOVAL_REASONS = ["adjust"] as const;

export function StockMoveForm({ item, onSaved }: { item: StockItem; onSaved(): void }) {
  const { t } = useTranslation();
  const moveMutation = useStockMoveMutation();
  const noteForm = useForm({ defaultValues: { note: "" } });
  const [direction, setDirection] = useState<"add" | "remove">("add");
  const [qty, setQty] = useState(1);
  const [additionReason, setAdditionReason] = useState<Schema<"StockMoveReason">>("delivery");

  const { onHand } =
    useProductStockQuery(item.productId).data?.find((other) => isSameSize(other, item)) ?? item;
  const isAddition = direction === "add";
  const delta = isAddition ? qty : -qty;
  const reason = isAddition ? additionReason : "adjust";
  const name = formatItemName(item);

  function describeProblem() {
    if (qty === 0) return t("stock.move.qtyRequired");
    return onHand + delta < 0 ? t("stock.onlyLeft", { count: onHand }) : undefined;
  }
  const problem = describeProblem();

  const submit = noteForm.handleSubmit(({ note }) =>
    moveMutation.mutate(
      { productId: item.productId, variant: item.variant, delta, reason, note },
      {
        onSuccess: ({ onHandAfter }) => {
          playSuccessHaptic();
          showSnackbar({ message: t("stock.move.saved", { name, onHand: onHandAfter }) });
          onSaved();
        },
      },
    ),
  );

  return (
    <>
      <ItemSummary
        item={item}
        subtitle={
          problem
            ? t("stock.onHand", { count: onHand })
            : t("stock.move.preview", { onHand, onHandAfter: onHand + delta })
        }
      />
      <SegmentedControl<typeof direction>
        value={direction}
        onChange={setDirection}
        options={[
          { value: "add", label: t("stock.move.add") },
          { value: "remove", label: t("stock.move.remove") },
        ]}
      />
      <QtyInput itemName={name} qty={qty} hasError={!!problem} onChange={setQty} />
      {problem && <Banner tone="danger" message={problem} />}
      <InputFrame label={t("stock.reason.label")}>
        <WrappedChips accessibilityLabel={t("stock.reason.label")}>
          {(isAddition ? ADDITION_REASONS : REMOVAL_REASONS).map((option) => (
            <Chip
              key={option}
              label={t(`stock.reason.${option}`)}
              isSelected={option === reason}
              onSelect={() => setAdditionReason(option)}
            />
          ))}
        </WrappedChips>
      </InputFrame>
      <FormTextInput
        control={noteForm.control}
        name="note"
        label={t("stock.move.note")}
        placeholder={t(isAddition ? "stock.move.additionExample" : "stock.move.removalExample")}
        maxLength={200}
      />
      <ErrorBanner error={moveMutation.error} />
      <Button
        label={t("stock.move.submit")}
        isDisabled={!!problem}
        isBusy={moveMutation.isPending}
        onPress={submit}
      />
    </>
  );
}
