import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { FormSkeleton, RowsSkeleton } from "@/components/ui/Skeleton";
import { useOrderQuery } from "@/hooks/orders";
import { navigateBack } from "@/utils/navigation";

type OrderLineLoaderProps = { title: string; children(line: Schema<"OrderLine">): ReactNode };

/** Renders the screen that `children` returns for the line in the route's orderId and lineId. */
export function OrderLineLoader({ title, children }: OrderLineLoaderProps) {
  const { t } = useTranslation();
  const { orderId, lineId } = useLocalSearchParams<{ orderId: string; lineId: string }>();
  const orderQuery = useOrderQuery(orderId);
  const line = orderQuery.data?.lines.find(({ id }) => id === lineId);
  if (line) return children(line);
  return (
    <Screen title={title}>
      <QueryView
        query={orderQuery}
        skeleton={
          <>
            <RowsSkeleton count={1} />
            <FormSkeleton inputCount={3} />
          </>
        }
      >
        {() => <LineUnavailable title={t("common.errorTitle")} message={t("orders.lineMissing")} />}
      </QueryView>
    </Screen>
  );
}

export function LineUnavailable(props: { title: string; message: string }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <IllustratedMessage
        {...props}
        illustration="magnifier"
        action={{ variant: "tonal", label: t("orders.backToOrder"), onPress: navigateBack }}
      />
    </ScrollBody>
  );
}
