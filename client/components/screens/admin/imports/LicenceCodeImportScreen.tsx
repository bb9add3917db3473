import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiQuery, usePagedQuery } from "@/api/queryHooks";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";

import { ImportScreen } from "./ImportScreen";
import { PendingImportScreen } from "./PendingImportScreen";

export function LicenceCodeImportScreen() {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return productId ? <PoolImportScreen productId={productId} /> : <BookChoiceScreen />;
}

function PoolImportScreen({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const productQuery = useApiQuery("/admin/products/{id}", { path: { id: productId } });
  const pool = useApiQuery("/admin/products/{id}/licence-pool", { path: { id: productId } }).data;
  const product = productQuery.data;
  if (!product) return <PendingImportScreen kind="licence-codes" query={productQuery} />;
  return (
    <ImportScreen
      kind="licence-codes"
      target={{ url: `/admin/products/${product.id}/licence-imports` }}
      targetRow={
        <ListRow
          leading={<ProductImage product={product} />}
          title={product.name}
          subtitle={pool && t("imports.poolCounts", pool)}
        />
      }
    />
  );
}

function BookChoiceScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const poolsQuery = usePagedQuery("/admin/licence-pools", { query: { search } });
  return (
    <Screen title={t("imports.chooseBook.title")}>
      <View className="px-4 pb-3">
        <SearchInput placeholder={t("imports.chooseBook.search")} onSearch={setSearch} />
      </View>
      <QueryList
        isJoined
        query={poolsQuery}
        getKey={(pool) => pool.productId}
        renderItem={({ productId, name, imageId, ...counts }) => (
          <ListRow
            leading={<ProductImage product={{ area: "book", imageId }} height={48} />}
            title={name}
            subtitle={t("imports.poolCounts", counts)}
            onPress={() =>
              router.push({ pathname: "/admin/imports/licence-codes", params: { productId } })
            }
          />
        )}
        empty={
          <IllustratedMessage
            illustration="key"
            title={t("imports.chooseBook.emptyTitle")}
            message={t("imports.chooseBook.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
