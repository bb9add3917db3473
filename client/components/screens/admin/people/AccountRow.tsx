import { router } from "expo-router";

import type { Schema } from "@/api/types";
import { AccountStatusBadge } from "@/components/badges/AccountStatusBadge";

import { PersonRow } from "./PersonRow";

type AccountRowProps = {
  account: Schema<"AdminLinkedParent">;
  subtitle?: string;
  onUnlink?(): void;
};

/** A parent or staff user. Only a status that needs attention gets a badge. */
export function AccountRow({ account, subtitle = account.email, onUnlink }: AccountRowProps) {
  return (
    <PersonRow
      person={account}
      subtitle={subtitle}
      badge={account.status !== "active" && <AccountStatusBadge status={account.status} />}
      onPress={() => router.push(`/admin/people/${account.id}`)}
      onUnlink={onUnlink}
    />
  );
}
