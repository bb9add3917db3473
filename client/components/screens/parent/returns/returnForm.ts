import { t } from "i18next";
import type { Control } from "react-hook-form";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { joinDetails } from "@/utils/format";
import { translateError } from "@/utils/forms";

/** Leaves room for the chosen reason in the 500 characters that the server takes. */
export const MAX_DETAILS_LENGTH = 400;

const SIZE_REASONS = ["tooSmall", "tooBig"] as const;
const GENERAL_REASONS = ["damaged", "wrongItem", "notNeeded", "other"] as const;

export function listReasons(area: Schema<"Area">) {
  return area === "uniform" ? [...SIZE_REASONS, ...GENERAL_REASONS] : GENERAL_REASONS;
}

export function takesDetails(reason: string | undefined) {
  return reason === "damaged" || reason === "wrongItem" || reason === "other";
}

// Without `when`, zod skips these rules while another field is invalid, and their errors appear late.
const ALWAYS = { when: () => true };

export const returnSchema = z
  .object({
    qty: z.number(),
    kind: z.enum(["return", "exchange"]),
    newVariant: z.string(),
    reason: z.enum([...SIZE_REASONS, ...GENERAL_REASONS], translateError("returns.reasonRequired")),
    details: z.string().trim(),
    method: z.enum(["shop", "parcel", "pickup"], translateError("returns.methodRequired")),
    pickupAddress: z.custom<Schema<"SavedAddress">>().nullable(),
  })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    ...ALWAYS,
    ...translateError("common.validation.required"),
    path: ["details"],
  })
  .refine(({ method, pickupAddress }) => method !== "pickup" || pickupAddress !== null, {
    ...ALWAYS,
    ...translateError("returns.addressRequired"),
    path: ["pickupAddress"],
  });

type ReturnValues = z.infer<typeof returnSchema>;
export type ReturnControl = Control<ReturnValues>;

export function toReturnInput(orderLineId: string, values: ReturnValues): Schema<"ReturnInput"> {
  const { qty, kind, method, reason, details } = values;
  return {
    orderLineId,
    qty,
    kind,
    method,
    reason:
      reason === "other"
        ? details
        : joinDetails(t(`returns.reasons.${reason}`), takesDetails(reason) && details),
    ...(kind === "exchange" && values.newVariant && { newVariant: values.newVariant }),
    ...(method === "pickup" && values.pickupAddress && { pickupAddress: values.pickupAddress }),
  };
}
