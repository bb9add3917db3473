import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Schema } from "@/api/types";

import { buildPersistOptions } from "./deviceStorage";

export type SaleDraftLine = Schema<"StockItem"> & { qty: number };

export type SaleDraft = {
  lines: SaleDraftLine[];
  /** The request whose outcome is not known yet. Until it is, also after a restart, lines are frozen. */
  pendingSale?: Schema<"CounterSaleInput">;
  /** Why the server refused these lines. Changing them clears it. */
  refusalMessage?: string;
};

export const EMPTY_SALE_DRAFT: SaleDraft = { lines: [] };

export const useSaleDraftStore = create(
  persist<{ draftsByAccountId: Record<string, SaleDraft> }>(
    () => ({ draftsByAccountId: {} }),
    buildPersistOptions("saleDraft", 1),
  ),
);

export function updateSaleDraft(accountId: string, buildDraft: (draft: SaleDraft) => SaleDraft) {
  useSaleDraftStore.setState(({ draftsByAccountId }) => ({
    draftsByAccountId: {
      ...draftsByAccountId,
      [accountId]: buildDraft(draftsByAccountId[accountId] ?? EMPTY_SALE_DRAFT),
    },
  }));
}
