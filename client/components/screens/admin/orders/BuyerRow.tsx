import { router } from "expo-router";

import type { Schema } from "@/api/types";

import { PersonRow } from "../people/PersonRow";

export function BuyerRow({ buyer }: { buyer: Schema<"AdminBuyer"> }) {
  return (
    <PersonRow
      person={buyer}
      subtitle={buyer.email}
      onPress={() => router.push(`/admin/people/${buyer.id}`)}
    />
  );
}
