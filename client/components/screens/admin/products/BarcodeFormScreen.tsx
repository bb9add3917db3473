import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { FormSelectInput } from "@/components/ui/FormChoiceInputs";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAddProductBarcodeMutation, useAdminProductQuery } from "@/hooks/adminProducts";
import { requiredChoiceSchema, requiredTextSchema } from "@/utils/forms";

import { ProductThumbnail } from "../catalogue/ProductThumbnail";
import { RecordLoader } from "../common/RecordLoader";

export function BarcodeFormScreen() {
  const { t } = useTranslation();
  const productQuery = useAdminProductQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t("adminCatalogue.barcodes.add")} query={productQuery}>
      {(product) => <BarcodeForm product={product} />}
    </RecordLoader>
  );
}

function BarcodeForm({ product }: { product: Schema<"AdminProduct"> }) {
  const { t } = useTranslation();
  const addBarcode = useAddProductBarcodeMutation(product.id);
  const hasVariants = product.variants.length > 0;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        barcode: requiredTextSchema,
        variant: hasVariants ? requiredChoiceSchema : z.string(),
      }),
    ),
    defaultValues: { barcode: "", variant: "" },
  });
  return (
    <FormScreen
      title={t("adminCatalogue.barcodes.add")}
      form={form}
      submitLabel={t("common.save")}
      successMessage={t("adminCatalogue.barcodes.saved")}
      onSubmit={addBarcode.mutateAsync}
    >
      <RowGroup>
        <ListRow leading={<ProductThumbnail product={product} />} title={product.name} />
      </RowGroup>
      {hasVariants && (
        <FormSelectInput
          control={form.control}
          name="variant"
          label={t("adminCatalogue.barcodes.size")}
          options={product.variants.map((variant) => ({ value: variant, label: variant }))}
        />
      )}
      <FormTextInput
        control={form.control}
        name="barcode"
        label={t("adminCatalogue.barcodes.code")}
        hint={t("adminCatalogue.barcodes.hint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
