import { t, type ParseKeys } from "i18next";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { z } from "zod";

import type { RequestError } from "@/api/errors";

import { getLocale } from "./format";

/** A zod error option that is translated when validation runs, not when the schema is built. */
export function translateError(key: ParseKeys) {
  return { error: () => t(key) };
}

export const requiredTextSchema = z
  .string()
  .trim()
  .min(1, translateError("common.validation.required"))
  .max(200, translateError("common.validation.tooLong"));

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email(translateError("common.validation.email")));

export const optionalEmailSchema = z
  .string()
  .trim()
  .transform((value) => value || undefined)
  .pipe(z.email(translateError("common.validation.email")).optional());

/** The value of a select, which is "" until the user chooses. */
export const requiredChoiceSchema = z.string().min(1, translateError("common.validation.required"));

/** Blank becomes undefined, which leaves the field out of the request. */
export const optionalTextSchema = z
  .string()
  .trim()
  .max(200, translateError("common.validation.tooLong"))
  .transform((value) => value || undefined);

export const optionalPhoneSchema = z
  .string()
  .trim()
  .regex(/^(\+?\d[\d ().-]{5,19})?$/, translateError("common.validation.phone"))
  .transform((value) => value || undefined);

/** Euros typed with a decimal point or comma; the result is in cents. */
export const priceSchema = z
  .string()
  .trim()
  .regex(/^\d{1,4}([.,]\d{1,2})?$/, translateError("common.validation.price"))
  .transform((value) => Math.round(Number(value.replace(",", ".")) * 100));

/** The text that priceSchema reads back as `cents`. */
export function formatPriceInput(cents: number) {
  return (cents / 100).toLocaleString(getLocale(), {
    minimumFractionDigits: 2,
    useGrouping: false,
  });
}

/** Puts each refused field's message under that field, and any other error in `errors.root`. */
export function showServerError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: RequestError,
) {
  const formFields = Object.entries(error.fields).filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  for (const [name, message] of formFields) form.setError(name as Path<Values>, { message });
  if (formFields.length === 0) form.setError("root", { message: error.message });
}
