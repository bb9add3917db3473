import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useStaffShopQuery } from "@/hooks/stock";

/** Replaces a tab's screen once the school is known to have no shop. The server refuses changes anyway. */
export function EnabledShopGuard({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const { data: shop, isFetching, refetch } = useStaffShopQuery();
  if (!shop || shop.shopEnabled) return children;
  return (
    <Screen isTab title={title}>
      <ScrollBody>
        <IllustratedMessage
          illustration="case"
          title={t("stock.notEnabled.title")}
          message={t("stock.notEnabled.message", { school: shop.schoolName })}
          action={{
            variant: "tonal",
            label: t("stock.notEnabled.action"),
            isBusy: isFetching,
            onPress: refetch,
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
