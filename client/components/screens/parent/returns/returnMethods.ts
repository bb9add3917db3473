import { t } from "i18next";

import type { Schema } from "@/api/types";
import type { IconName } from "@/components/ui/Icon";

export const METHOD_ICONS: Record<Schema<"ReturnMethod">, IconName> = {
  shop: "storefront-outline",
  parcel: "cube-outline",
  pickup: "home-outline",
};

export function getMethodLabel(method: Schema<"ReturnMethod">, isHandledBySupplier: boolean) {
  const isParcelToSchool = method === "parcel" && !isHandledBySupplier;
  return t(`returns.method.${isParcelToSchool ? "parcelToSchool" : method}`);
}
