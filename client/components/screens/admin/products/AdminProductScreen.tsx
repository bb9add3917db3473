import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAdminProductQuery, useProductArchivalMutation } from "@/hooks/adminProducts";
import { useSchoolOptions } from "@/hooks/schools";
import { showSnackbar } from "@/stores/snackbar";

import { ConfirmedButton } from "../common/ConfirmedButton";
import { DetailRow } from "../common/DetailRow";
import { RecordSkeleton } from "../common/RecordSkeleton";
import { BarcodesSection } from "./BarcodesSection";
import { LicencePoolCard } from "./LicencePoolCard";
import { ProductHeaderCard } from "./ProductHeaderCard";

export function AdminProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const productQuery = useAdminProductQuery(id);
  const setArchived = useProductArchivalMutation(id);

  function restoreProduct() {
    setArchived.mutate(false, {
      onSuccess: () => showSnackbar({ message: t("adminCatalogue.archive.restored") }),
    });
  }

  return (
    <Screen
      title={t("adminCatalogue.product.title")}
      footer={
        productQuery.data && (
          <Button
            icon="create-outline"
            label={t("adminCatalogue.product.edit")}
            onPress={() => router.push(`/admin/products/${id}/edit`)}
          />
        )
      }
    >
      <QueryView query={productQuery} skeleton={<RecordSkeleton />}>
        {(product) => (
          <ScrollBody onRefresh={productQuery.refetch}>
            {product.archived && (
              <Banner
                tone="warning"
                icon="archive"
                message={t("adminCatalogue.archive.notice")}
                action={{ label: t("adminCatalogue.archive.restore"), onPress: restoreProduct }}
              />
            )}
            <ProductHeaderCard product={product} />
            {product.hasLicence && <LicencePoolCard productId={id} />}
            <ProductDetails product={product} />
            {product.area === "uniform" && <BarcodesSection product={product} />}
            {!product.archived && (
              <ConfirmedButton
                className="mt-3"
                icon="archive-outline"
                label={t("adminCatalogue.archive.action")}
                question={{
                  title: t("adminCatalogue.archive.title", { name: product.name }),
                  message: t("adminCatalogue.archive.message"),
                }}
                successMessage={t("adminCatalogue.archive.done")}
                onConfirm={() => setArchived.mutateAsync(true)}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function ProductDetails({ product }: { product: Schema<"AdminProduct"> }) {
  const { t } = useTranslation();
  const schoolOptions = useSchoolOptions();
  const schoolNames = schoolOptions
    .filter(({ value }) => product.schoolIds.includes(value))
    .map(({ label }) => label);
  const isAtEverySchool = schoolNames.length > 1 && schoolNames.length === schoolOptions.length;
  const details = [
    [t("adminCatalogue.product.supplier"), product.supplierName],
    [t("adminSettings.schools.title"), isAtEverySchool ? t("common.all") : schoolNames.join(", ")],
    [t("adminSettings.yearGroups.title"), product.yearGroups.join(", ") || t("common.all")],
    [t("adminCatalogue.product.sizes"), product.variants.join(", ")],
    [t("adminCatalogue.product.minQty"), product.minQty?.toString()],
    [t(`adminCatalogue.product.${product.area === "book" ? "isbn" : "sku"}`), product.sku],
    [t("adminCatalogue.product.classroomUrl"), product.hasLicence && product.classroomUrl],
  ] as const;
  return (
    <RowGroup>
      {details.map(
        ([label, value]) => value && <DetailRow key={label} label={label} value={value} />,
      )}
    </RowGroup>
  );
}
