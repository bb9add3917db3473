import { router } from "expo-router";

import type { Schema } from "@/api/types";
import { ListRow } from "@/components/ui/ListRow";

import { PersonAvatar } from "../people/PersonAvatar";

export function BuyerRow({ buyer }: { buyer: Schema<"AdminBuyer"> }) {
  return (
    <ListRow
      leading={<PersonAvatar person={buyer} />}
      title={buyer.fullName}
      subtitle={[buyer.email, buyer.phone].filter(Boolean).join("\n")}
      onPress={() => router.push(`/admin/people/${buyer.id}`)}
    />
  );
}
