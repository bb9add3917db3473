import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { FormMultiSelectInput, FormSelectInput } from "@/components/ui/FormChoiceInputs";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { InputFrame } from "@/components/ui/InputFrame";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAdminProductQuery, useSaveProductMutation } from "@/hooks/adminProducts";
import { useSchoolOptions, useYearGroupOptions } from "@/hooks/schools";

import { FormOptionsLoader } from "../common/FormOptionsLoader";
import { MissingSchoolsBanner } from "../common/MissingSchoolsBanner";
import { RecordLoader } from "../common/RecordLoader";
import { ProductAreaInputs } from "./ProductAreaInputs";
import { AREAS, buildProductFormValues, DEFAULT_VAT_RATES, productSchema } from "./productSchema";
import { SupplierInput } from "./SupplierInput";

const SPANISH_VAT_RATES = [0, 4, 10, 21];

export function NewProductScreen() {
  return <ProductForm />;
}

export function EditProductScreen() {
  const { t } = useTranslation();
  const productQuery = useAdminProductQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t("adminCatalogue.product.edit")} query={productQuery}>
      {(product) => <ProductForm product={product} />}
    </RecordLoader>
  );
}

function ProductForm({ product }: { product?: Schema<"AdminProduct"> }) {
  const { t } = useTranslation();
  const saveProduct = useSaveProductMutation(product?.id);
  const schoolOptions = useSchoolOptions();
  const yearGroupOptions = useYearGroupOptions();
  const form = useForm({
    resolver: zodResolver(productSchema),
    defaultValues: buildProductFormValues(product),
  });
  const { control } = form;
  const area = useWatch({ control, name: "area" });
  const vatRates = [...new Set([...SPANISH_VAT_RATES, product?.vatRate ?? 0])];
  const title = t(product ? "adminCatalogue.product.edit" : "adminCatalogue.product.new");
  return (
    <FormOptionsLoader title={title}>
      <FormScreen
        title={title}
        form={form}
        submitLabel={t("adminCatalogue.product.save")}
        successMessage={t("adminCatalogue.product.saved")}
        invalidMessage={t("adminSettings.invalidForm")}
        onSubmit={(input) => saveProduct.mutateAsync({ ...input, archived: product?.archived })}
        onSaved={product ? undefined : ({ id }) => router.replace(`/admin/products/${id}`)}
      >
        <MissingSchoolsBanner />
        <Controller
          control={control}
          name="area"
          render={({ field, fieldState }) => (
            <InputFrame
              label={t("adminCatalogue.product.area")}
              errorMessage={fieldState.error?.message}
            >
              <SegmentedControl
                options={AREAS.map((value) => ({
                  value,
                  label: t(`adminCatalogue.areas.${value}`),
                }))}
                value={field.value}
                onChange={(nextArea) => {
                  if (nextArea !== field.value)
                    form.setValue("vatRate", DEFAULT_VAT_RATES[nextArea]);
                  field.onChange(nextArea);
                }}
              />
            </InputFrame>
          )}
        />
        <FormTextInput control={control} name="name" label={t("adminSettings.name")} />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FormTextInput
              control={control}
              name="priceCents"
              label={t("adminCatalogue.product.price")}
              hint={t("adminCatalogue.product.priceHint")}
              inputMode="decimal"
            />
          </View>
          <View className="w-28">
            <FormSelectInput
              control={control}
              name="vatRate"
              label={t("adminCatalogue.product.vat")}
              options={vatRates.map((value) => ({
                value,
                label: t("adminCatalogue.product.percent", { value }),
              }))}
            />
          </View>
        </View>
        <ProductAreaInputs control={control} area={area} />

        <SectionHeading title={t("adminCatalogue.product.availability")} />
        <Controller
          control={control}
          name="supplierId"
          render={({ field, fieldState }) => (
            <SupplierInput
              initialName={product?.supplierName}
              supplierId={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormMultiSelectInput
          control={control}
          name="schoolIds"
          label={t("adminSettings.schools.title")}
          options={schoolOptions}
        />
        <FormMultiSelectInput
          control={control}
          name="yearGroups"
          label={t("adminSettings.yearGroups.title")}
          placeholder={t("adminSettings.yearGroups.all")}
          options={yearGroupOptions}
        />

        <SectionHeading title={t("adminCatalogue.product.optionalDetails")} />
        <FormTextInput
          control={control}
          name="sku"
          label={t(area === "book" ? "adminCatalogue.product.isbn" : "adminCatalogue.product.sku")}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={50}
        />
        <FormTextInput
          control={control}
          name="description"
          label={t("adminCatalogue.product.description")}
          multiline
          maxLength={2000}
        />
      </FormScreen>
    </FormOptionsLoader>
  );
}
