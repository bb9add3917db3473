import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { ReturnStatusBadge } from "@/components/badges/ReturnStatusBadge";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";

export function OrderReturns({ requests }: { requests: Schema<"ReturnRequest">[] }) {
  const { t } = useTranslation();
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("returns.sectionTitle")} />
      <RowGroup>
        {requests.map(({ id, name, qty, kind, number, status }) => (
          <ListRow
            key={id}
            title={qty > 1 ? `${qty} × ${name}` : name}
            subtitle={t(`returns.numbered.${kind}`, { number })}
            trailing={<ReturnStatusBadge status={status} />}
            onPress={() => router.push(`/returns/${id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
