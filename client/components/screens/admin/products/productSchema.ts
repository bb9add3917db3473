import { z } from "zod";

import type { Schema } from "@/api/types";
import {
  formatPriceInput,
  optionalTextSchema,
  priceSchema,
  requiredChoiceSchema,
  requiredTextSchema,
  translateError,
} from "@/utils/forms";

export const AREAS = ["book", "supply", "uniform"] as const;

/** The Spanish VAT rate, in percent, that usually applies in each area. */
export const DEFAULT_VAT_RATES = { book: 4, supply: 21, uniform: 21 };

const CLASSROOM_URL_PATTERN = /^https:\/\/[^\s/]+\S*$/;
const MIN_QTY_PATTERN = /^[1-9]\d?$/;
const MAX_VARIANT_LENGTH = 50;

function parseVariants(text: string) {
  return [...new Set(text.split(",").map((variant) => variant.trim()))].filter(Boolean);
}

const fieldsSchema = z.object({
  area: z.enum(AREAS),
  name: requiredTextSchema,
  description: z.string().trim(),
  sku: optionalTextSchema,
  priceCents: priceSchema,
  vatRate: z.number(),
  supplierId: requiredChoiceSchema,
  schoolIds: z.array(z.string()).min(1, translateError("adminCatalogue.product.schoolsRequired")),
  yearGroups: z.array(z.string()),
  variants: z
    .string()
    .transform(parseVariants)
    .refine(
      (variants) => variants.every((variant) => variant.length <= MAX_VARIANT_LENGTH),
      translateError("adminCatalogue.product.sizesHint"),
    ),
  hasLicence: z.boolean(),
  classroomUrl: z.string().trim(),
  isPack: z.boolean(),
  minQty: z.string().trim(),
});

export type ProductFormValues = z.input<typeof fieldsSchema>;

/** The fields that do not apply to the chosen area are neither checked nor sent. */
export const productSchema = fieldsSchema
  .refine(
    ({ area, hasLicence, classroomUrl }) =>
      area !== "book" || !hasLicence || CLASSROOM_URL_PATTERN.test(classroomUrl),
    { path: ["classroomUrl"], ...translateError("adminCatalogue.product.classroomUrlInvalid") },
  )
  .refine(
    ({ area, isPack, minQty }) => area === "book" || !isPack || MIN_QTY_PATTERN.test(minQty),
    {
      path: ["minQty"],
      ...translateError("adminCatalogue.product.minQtyInvalid"),
    },
  )
  .transform(({ isPack, ...values }): Schema<"ProductInput"> => {
    const isBook = values.area === "book";
    const hasLicence = isBook && values.hasLicence;
    return {
      ...values,
      hasLicence,
      classroomUrl: hasLicence ? values.classroomUrl : undefined,
      variants: isBook ? [] : values.variants,
      minQty: !isBook && isPack ? Number(values.minQty) : undefined,
    };
  });

export function buildProductFormValues(product?: Schema<"AdminProduct">): ProductFormValues {
  return {
    area: product?.area ?? "book",
    name: product?.name ?? "",
    description: product?.description ?? "",
    sku: product?.sku ?? "",
    priceCents: product ? formatPriceInput(product.priceCents) : "",
    vatRate: product?.vatRate ?? DEFAULT_VAT_RATES.book,
    supplierId: product?.supplierId ?? "",
    schoolIds: product?.schoolIds ?? [],
    yearGroups: product?.yearGroups ?? [],
    variants: product?.variants.join(", ") ?? "",
    hasLicence: product?.hasLicence ?? false,
    classroomUrl: product?.classroomUrl ?? "",
    isPack: product?.minQty !== undefined,
    minQty: String(product?.minQty ?? 2),
  };
}
