import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { PupilSection } from "@/components/cards/PupilSection";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useLicencesQuery } from "@/hooks/licences";
import { useOrderQuery } from "@/hooks/orders";
import { describeAddress } from "@/utils/address";
import { groupItems, sumValues } from "@/utils/collections";
import { formatPrice } from "@/utils/format";

import { OrderLineRow } from "./OrderLineRow";
import { ShipmentCard } from "./ShipmentCard";

export function OrderDetailScreen() {
  const { t } = useTranslation();
  const { id: orderId, isJustPaid } = useLocalSearchParams<{ id: string; isJustPaid?: string }>();
  const orderQuery = useOrderQuery(orderId);
  const licencesQuery = useLicencesQuery();
  return (
    <Screen title={orderQuery.data ? t("orders.number", { number: orderQuery.data.number }) : ""}>
      <QueryView query={orderQuery}>
        {(order) => (
          <ScrollBody
            onRefresh={() => Promise.all([orderQuery.refetch(), licencesQuery.refetch()])}
          >
            {isJustPaid && (
              <Banner tone="brand" icon="checkmark-circle" message={t("checkout.paid")} />
            )}
            {groupItems(order.lines, (line) => line.supplierId).map((lines) => (
              <ShipmentCard key={lines[0].supplierId} lines={lines} events={order.events} />
            ))}
            {groupItems(order.lines, (line) => line.pupilId).map((lines) => (
              <PupilSection
                key={lines[0].pupilId}
                pupilId={lines[0].pupilId}
                pupilName={lines[0].pupilName}
                subtotalCents={sumValues(lines, (line) => line.qty * line.unitCents)}
              >
                {lines.map((line) => (
                  <OrderLineRow
                    key={line.id}
                    line={line}
                    licences={
                      licencesQuery.data?.filter(({ orderLineId }) => orderLineId === line.id) ?? []
                    }
                  />
                ))}
              </PupilSection>
            ))}
            <OrderSummary order={order} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function OrderSummary({ order }: { order: Schema<"Order"> }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t("orders.deliveryAndPayment")} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="location-outline" />}
          {...describeAddress(order.addressSnapshot)}
        />
        <ListRow
          leading={<IconTile icon="card-outline" />}
          title={t("common.total")}
          subtitle={t("cart.included")}
          trailing={<AppText variant="price">{formatPrice(order.totalCents)}</AppText>}
        />
      </RowGroup>
    </>
  );
}
