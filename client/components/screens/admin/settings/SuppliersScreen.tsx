import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useSuppliersQuery } from "@/hooks/adminSuppliers";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";

export function SuppliersScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const suppliersQuery = useSuppliersQuery(search);
  return (
    <Screen
      title={t("adminSettings.suppliers.title")}
      footer={
        <Button
          icon="add"
          label={t("adminSettings.suppliers.add")}
          onPress={() => router.push("/admin/suppliers/new")}
        />
      }
    >
      <ListControls>
        <SearchInput placeholder={t("adminSettings.searchNameOrEmail")} onSearch={setSearch} />
      </ListControls>
      <QueryList
        isJoined
        query={suppliersQuery}
        getKey={(supplier) => supplier.id}
        renderItem={(supplier) => (
          <ListRow
            leading={<IconTile icon="cube-outline" tone="brand" />}
            title={supplier.name}
            subtitle={supplier.noticeEmail}
            onPress={() => router.push(`/admin/suppliers/${supplier.id}`)}
          />
        )}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <IllustratedMessage
              illustration="supplyPack"
              title={t("adminSettings.suppliers.empty.title")}
              message={t("adminSettings.suppliers.empty.message")}
            />
          )
        }
      />
    </Screen>
  );
}
