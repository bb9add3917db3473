import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { VariantPicker } from "@/components/selectors/VariantPicker";
import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SelectInput } from "@/components/ui/SelectInput";
import { useFormInput } from "@/components/ui/useFormInput";
import { useCreateReturnMutation } from "@/hooks/returns";
import { formatDate, formatPrice } from "@/utils/format";

import { LineQuantityCard } from "../orders/LineQuantityCard";
import { LineUnavailable, OrderLineLoader } from "../orders/OrderLineLoader";
import {
  listReasons,
  MAX_DETAILS_LENGTH,
  returnSchema,
  takesDetails,
  toReturnInput,
} from "./returnForm";
import { ReturnMethodInput } from "./ReturnMethodInput";

const KINDS = ["return", "exchange"] as const;

export function ReturnRequestScreen() {
  const { t } = useTranslation();
  return (
    <OrderLineLoader title={t("returns.title")}>
      {(line) => <ReturnForm line={line} />}
    </OrderLineLoader>
  );
}

function ReturnForm({ line }: { line: Schema<"OrderLine"> }) {
  const { t } = useTranslation();
  const options = line.returnOptions;
  const createReturn = useCreateReturnMutation();
  const form = useForm({
    resolver: zodResolver(returnSchema),
    defaultValues: {
      qty: 1,
      kind: "return",
      newVariant: options.variants.includes(line.variant) ? line.variant : "",
      details: "",
      pickupAddress: null,
    },
  });
  const { control } = form;
  const qty = useFormInput(control, "qty");
  const kind = useFormInput(control, "kind");
  const newVariant = useFormInput(control, "newVariant");
  const reason = useFormInput(control, "reason");
  const isExchange = kind.value === "exchange";

  // After a submit the form stays, to finish or to show the refusal, although the line has changed.
  if (options.returnDisabledReason && createReturn.isIdle) {
    return (
      <Screen title={t("returns.title")}>
        <LineUnavailable
          title={t("returns.unavailableTitle")}
          message={options.returnDisabledReason}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t("returns.title")}
      form={form}
      submitLabel={t(`returns.submit.${kind.value}`)}
      successMessage={t("returns.sent")}
      onSubmit={(values) => createReturn.mutateAsync(toReturnInput(line.id, values))}
      onSaved={({ id }) => router.replace(`/returns/${id}`)}
    >
      <LineQuantityCard
        line={line}
        note={
          options.lastReturnDate && t("returns.until", { date: formatDate(options.lastReturnDate) })
        }
        qty={qty.value}
        maxQty={options.returnableQty}
        onChange={qty.onChange}
      />
      {options.canExchange ? (
        <SegmentedControl
          options={KINDS.map((value) => ({ value, label: t(`returns.kind.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      ) : (
        <AppText variant="secondary">{t("returns.exchangeUnavailable")}</AppText>
      )}
      {isExchange && options.variants.length > 0 && (
        <VariantPicker label={t("returns.newSize")} variants={options.variants} {...newVariant} />
      )}
      <SelectInput
        label={t("returns.reason")}
        options={listReasons(line.area).map((value) => ({
          value,
          label: t(`returns.reasons.${value}`),
        }))}
        {...reason}
      />
      {takesDetails(reason.value) && (
        <FormTextInput
          multiline
          control={control}
          name="details"
          label={t(reason.value === "other" ? "returns.details" : "returns.detailsOptional")}
          maxLength={MAX_DETAILS_LENGTH}
        />
      )}
      <ReturnMethodInput control={control} options={options} />
      <AppText variant="secondary">
        {isExchange
          ? t("returns.exchangeHint")
          : t("returns.refundHint", { amount: formatPrice(qty.value * options.unitRefundCents) })}
      </AppText>
    </FormScreen>
  );
}
