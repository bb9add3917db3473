import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { PickerButton } from "@/components/ui/PickerButton";
import { QueryView } from "@/components/ui/QueryView";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SearchInput } from "@/components/ui/SearchInput";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useSuppliersQuery } from "@/hooks/adminSuppliers";

type SupplierInputProps = {
  supplierId: string;
  /** The name of the supplier with which the form starts. */
  initialName?: string;
  errorMessage?: string;
  onChange(supplierId: string): void;
};

/** Picks a supplier in a sheet with search and paging. */
export function SupplierInput({
  supplierId,
  initialName,
  errorMessage,
  onChange,
}: SupplierInputProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState("");
  const [chosenName, setChosenName] = useState(initialName);
  const suppliersQuery = useSuppliersQuery(search);
  const label = t("adminCatalogue.product.supplier");

  function closeSheet() {
    setIsOpen(false);
    setSearch("");
  }

  function chooseSupplier(supplier: Schema<"Supplier">) {
    setChosenName(supplier.name);
    onChange(supplier.id);
    closeSheet();
  }

  return (
    <>
      <PickerButton
        label={label}
        errorMessage={errorMessage}
        valueLabel={chosenName}
        placeholder={t("common.choose")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={closeSheet}>
        <SearchInput placeholder={t("adminSettings.searchNameOrEmail")} onSearch={setSearch} />
        <QueryView query={suppliersQuery} skeleton={<RowsSkeleton count={2} />}>
          {(suppliers) =>
            suppliers.length === 0 ? (
              <AppText className="py-3 text-center text-foreground-muted">
                {t(
                  search ? "adminSettings.noMatches.title" : "adminSettings.suppliers.empty.title",
                )}
              </AppText>
            ) : (
              <RowGroup role="radiogroup">
                {suppliers.map((supplier) => (
                  <RadioRow
                    key={supplier.id}
                    title={supplier.name}
                    subtitle={supplier.noticeEmail}
                    isSelected={supplier.id === supplierId}
                    onSelect={() => chooseSupplier(supplier)}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
        {suppliersQuery.hasNextPage && (
          <Button
            variant="text"
            label={t("adminSettings.showMore")}
            isBusy={suppliersQuery.isFetchingNextPage}
            onPress={suppliersQuery.fetchNextPage}
          />
        )}
        <Button
          variant="tonal"
          icon="add"
          label={t("adminSettings.suppliers.add")}
          onPress={() => {
            closeSheet();
            router.push("/admin/suppliers/new");
          }}
        />
      </Sheet>
    </>
  );
}
