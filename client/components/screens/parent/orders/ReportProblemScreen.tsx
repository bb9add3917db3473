import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import type { IconName } from "@/components/ui/Icon";
import { InputFrame } from "@/components/ui/InputFrame";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { useFormInput } from "@/components/ui/useFormInput";
import { useReportProblemMutation } from "@/hooks/orders";
import { translateError } from "@/utils/forms";

import { LineQuantityCard } from "./LineQuantityCard";
import { LineUnavailable, OrderLineLoader } from "./OrderLineLoader";

const MAX_DESCRIPTION_LENGTH = 500;

const KIND_ICONS: Record<Schema<"OrderProblemKind">, IconName> = {
  cancel: "close-circle-outline",
  not_arrived: "cube-outline",
  faulty: "construct-outline",
};

const problemSchema = z.object({
  kind: z.enum(["cancel", "not_arrived", "faulty"], translateError("orders.problem.kindRequired")),
  qty: z.number(),
  description: z.string().trim(),
});

export function ReportProblemScreen() {
  const { t } = useTranslation();
  return (
    <OrderLineLoader title={t("orders.problem.title")}>
      {(line) => <ProblemForm line={line} />}
    </OrderLineLoader>
  );
}

function ProblemForm({ line }: { line: Schema<"OrderLine"> }) {
  const { t } = useTranslation();
  const reportProblem = useReportProblemMutation(line.id);
  // Before delivery a problem always concerns the whole line.
  const maxQty = line.lineStatus === "delivered" ? line.unclaimedQty : 1;
  const form = useForm<z.infer<typeof problemSchema>>({
    resolver: zodResolver(problemSchema),
    defaultValues: {
      kind: line.problemKinds.length === 1 ? line.problemKinds[0] : undefined,
      qty: maxQty,
      description: "",
    },
  });
  const { control } = form;
  const kind = useFormInput(control, "kind");
  const qty = useFormInput(control, "qty");

  // After a submit the form stays, to finish or to show the refusal, although the line has changed.
  if (line.problemKinds.length === 0 && reportProblem.isIdle) {
    return (
      <Screen title={t("orders.problem.title")}>
        <LineUnavailable title={line.name} message={t("orders.problem.unavailable")} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t("orders.problem.title")}
      form={form}
      submitLabel={t("orders.problem.submit")}
      successMessage={t("orders.problem.sent")}
      onSubmit={(values) => reportProblem.mutateAsync(values)}
    >
      <LineQuantityCard line={line} qty={qty.value} maxQty={maxQty} onChange={qty.onChange} />
      <InputFrame label={t("orders.problem.question")} errorMessage={kind.errorMessage}>
        <RowGroup role="radiogroup" aria-label={t("orders.problem.question")}>
          {line.problemKinds.map((option) => (
            <RadioRow
              key={option}
              icon={KIND_ICONS[option]}
              title={t(`orders.problem.kind.${option}`)}
              subtitle={t(`orders.problem.kindHint.${option}`)}
              isSelected={option === kind.value}
              onSelect={() => kind.onChange(option)}
            />
          ))}
        </RowGroup>
      </InputFrame>
      <FormTextInput
        multiline
        control={control}
        name="description"
        label={t("orders.problem.description")}
        hint={t("orders.problem.descriptionHint")}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </FormScreen>
  );
}
