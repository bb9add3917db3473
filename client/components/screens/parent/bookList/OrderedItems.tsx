import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { Banner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useOrderedItemsQuery } from "@/hooks/pupils";
import { joinDetails } from "@/utils/format";

type OrderedItem = Schema<"PupilOrderedItem">;

/** What either parent has ordered for the pupil outside the book list. */
export function OrderedItems({ pupilId }: { pupilId: string }) {
  const { t } = useTranslation();
  const { data: items, error, isLoading, refetch } = useOrderedItemsQuery(pupilId);
  const books = items?.filter((item) => item.area === "book") ?? [];
  const otherItems = items?.filter((item) => item.area !== "book") ?? [];

  function renderItem(item: OrderedItem) {
    return (
      <ListRow
        key={`${item.productId}/${item.variant}/${item.lineStatus}`}
        leading={<ProductImage product={item} height={48} />}
        title={item.name}
        subtitle={joinDetails(
          item.variant && t("common.size", { variant: item.variant }),
          t("bookList.orderedItems.qty", { qty: item.qty }),
        )}
        trailing={<OrderStatusBadge status={item.lineStatus} />}
      />
    );
  }

  return (
    <>
      {books.length > 0 && (
        <>
          <SectionHeading title={t("bookList.orderedItems.otherBooks")} />
          <RowGroup>{books.map(renderItem)}</RowGroup>
        </>
      )}
      <SectionHeading title={t("bookList.orderedItems.title")} />
      {isLoading && <RowsSkeleton count={1} />}
      {!items && !isLoading && (
        <Banner
          message={error?.message ?? t("common.offlineMessage")}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
      {items && (
        <RowGroup>
          {otherItems.map(renderItem)}
          <ListRow
            leading={<IconTile icon="storefront-outline" tone="brand" />}
            title={t("bookList.orderedItems.browse")}
            subtitle={otherItems.length === 0 ? t("bookList.orderedItems.none") : undefined}
            onPress={() => router.dismissTo(`/shop?pupilId=${pupilId}&area=supply`)}
          />
        </RowGroup>
      )}
    </>
  );
}
