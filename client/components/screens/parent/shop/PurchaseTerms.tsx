import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";

export function PurchaseTerms({ hasLicence }: { hasLicence: boolean }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="cube-outline" />}
        title={t("shop.terms.delivery")}
        subtitle={t("shop.terms.deliveryHint")}
      />
      <ListRow
        leading={<IconTile icon="swap-horizontal-outline" />}
        title={t("shop.terms.returns")}
        subtitle={t(hasLicence ? "shop.terms.licenceReturnsHint" : "shop.terms.returnsHint")}
      />
    </RowGroup>
  );
}
