import type { Control } from "react-hook-form";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { DATE_TIME_CODECS } from "@/utils/dateTime";
import {
  formatPriceInput,
  priceSchema,
  requiredChoiceSchema,
  requiredTextSchema,
  translateError,
} from "@/utils/forms";

function buildIntegerSchema(min: number, max: number, error: ReturnType<typeof translateError>) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
}

const slotSchema = z
  .object({
    id: z.string().optional(),
    weekdays: z.array(z.number()).min(1, translateError("adminActivities.form.weekdaysRequired")),
    start: requiredChoiceSchema,
    end: requiredChoiceSchema,
    capacity: buildIntegerSchema(1, 1000, translateError("adminActivities.form.capacityInvalid")),
  })
  .refine(({ start, end }) => !end || end > start, {
    path: ["end"],
    ...translateError("adminActivities.form.beforeStart"),
  });

export const activitySchema = z
  .object({
    schoolId: requiredChoiceSchema,
    name: requiredTextSchema,
    description: z.string().trim().max(2000, translateError("common.validation.tooLong")),
    category: z.custom<Schema<"ActivityCategory">>(),
    monthlyCents: priceSchema,
    yearGroups: z.array(z.string()),
    startsOn: requiredChoiceSchema,
    endsOn: requiredChoiceSchema,
    hasOpeningTime: z.boolean(),
    opensOn: z.string(),
    opensTime: z.string(),
    changeDeadlineDays: buildIntegerSchema(
      0,
      365,
      translateError("adminActivities.form.deadlineInvalid"),
    ),
    allowSlotChange: z.boolean(),
    allowCancel: z.boolean(),
    slots: z.array(slotSchema),
  })
  .refine(({ startsOn, endsOn }) => !endsOn || endsOn >= startsOn, {
    path: ["endsOn"],
    ...translateError("adminActivities.form.beforeStart"),
  })
  .refine(({ hasOpeningTime, opensOn }) => !hasOpeningTime || opensOn, {
    path: ["opensOn"],
    ...translateError("common.validation.required"),
  })
  .transform(({ hasOpeningTime, opensOn, opensTime, ...input }): Schema<"ActivityInput"> => ({
    ...input,
    enrolmentOpensAt: hasOpeningTime
      ? new Date(`${opensOn}T${opensTime}:00`).toISOString()
      : undefined,
  }));

export type ActivityFormValues = z.input<typeof activitySchema>;
export type ActivityFormControl = Control<ActivityFormValues, unknown, Schema<"ActivityInput">>;

export const NEW_SLOT: ActivityFormValues["slots"][number] = {
  weekdays: [],
  start: "17:00",
  end: "18:00",
  capacity: "",
};

export const NEW_ACTIVITY: ActivityFormValues = {
  schoolId: "",
  name: "",
  description: "",
  category: "sport",
  monthlyCents: "",
  yearGroups: [],
  startsOn: "",
  endsOn: "",
  hasOpeningTime: false,
  opensOn: "",
  opensTime: "09:00",
  changeDeadlineDays: "7",
  allowSlotChange: true,
  allowCancel: true,
  slots: [NEW_SLOT],
};

export function toFormValues(activity: Schema<"AdminActivity">): ActivityFormValues {
  const { enrolmentOpensAt } = activity;
  return {
    ...NEW_ACTIVITY,
    ...activity,
    monthlyCents: formatPriceInput(activity.monthlyCents),
    changeDeadlineDays: String(activity.changeDeadlineDays),
    slots: activity.slots.map((slot) => ({ ...slot, capacity: String(slot.capacity) })),
    ...(enrolmentOpensAt && {
      hasOpeningTime: true,
      opensOn: DATE_TIME_CODECS.date.serialize(new Date(enrolmentOpensAt)),
      opensTime: DATE_TIME_CODECS.time.serialize(new Date(enrolmentOpensAt)),
    }),
  };
}
