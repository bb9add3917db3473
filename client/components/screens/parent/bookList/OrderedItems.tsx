import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { IconTile } from "@/components/ui/IconTile";
import { InlineQueryView } from "@/components/ui/InlineQueryView";
import { ListRow } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useOrderedItemsQuery } from "@/hooks/pupils";
import { joinDetails } from "@/utils/format";

type OrderedItem = Schema<"PupilOrderedItem">;

/** What either parent has ordered for the pupil outside the book list. */
export function OrderedItems({ pupilId }: { pupilId: string }) {
  const { t } = useTranslation();
  const itemsQuery = useOrderedItemsQuery(pupilId);
  const books = itemsQuery.data?.filter((item) => item.area === "book") ?? [];
  const otherItems = itemsQuery.data?.filter((item) => item.area !== "book") ?? [];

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
      <InlineQueryView query={itemsQuery}>
        {() => (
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
      </InlineQueryView>
    </>
  );
}
