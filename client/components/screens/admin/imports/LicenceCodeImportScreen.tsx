import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import {
  useAdminProductQuery,
  useLicencePoolQuery,
  useLicencePoolsQuery,
} from "@/hooks/adminProducts";

import { LicencePoolRow } from "../catalogue/LicencePoolRow";
import { ListControls } from "../common/ListControls";
import { ImportScreen } from "./ImportScreen";
import { PendingImportScreen } from "./PendingImportScreen";

export function LicenceCodeImportScreen() {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return productId ? <PoolImportScreen productId={productId} /> : <BookChoiceScreen />;
}

function PoolImportScreen({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const productQuery = useAdminProductQuery(productId);
  const pool = useLicencePoolQuery(productId).data;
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
  const poolsQuery = useLicencePoolsQuery({ search, isEmpty: false });
  return (
    <Screen title={t("imports.chooseBook.title")}>
      <ListControls>
        <SearchInput placeholder={t("imports.chooseBook.search")} onSearch={setSearch} />
      </ListControls>
      <QueryList
        isJoined
        query={poolsQuery}
        getKey={(pool) => pool.productId}
        renderItem={(pool) => (
          <LicencePoolRow
            pool={pool}
            onPress={() => router.push(`/admin/imports/licence-codes?productId=${pool.productId}`)}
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
