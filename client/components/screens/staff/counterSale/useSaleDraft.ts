import { useAccount } from "@/hooks/account";
import { useStockByProductId, type StockItem } from "@/hooks/stock";
import {
  EMPTY_SALE_DRAFT,
  updateSaleDraft,
  useSaleDraftStore,
  type SaleDraftLine,
} from "@/stores/saleDraft";
import { sumValues } from "@/utils/collections";
import { isSameSize } from "@/utils/stockItems";

export const MAX_LINE_QTY = 99;

/** A size that the shop no longer lists has no units. */
function refreshLine(line: SaleDraftLine, stockItems?: StockItem[]): SaleDraftLine {
  if (!stockItems) return line;
  const currentItem = stockItems.find((item) => isSameSize(item, line));
  return currentItem ? { ...currentItem, qty: line.qty } : { ...line, onHand: 0 };
}

/** The sale being rung up, with each line's current price and stock. */
export function useSaleDraft() {
  const accountId = useAccount().id;
  const draft = useSaleDraftStore((state) => state.draftsByAccountId[accountId]);
  const { lines: storedLines, pendingSale, refusalMessage } = draft ?? EMPTY_SALE_DRAFT;
  const stockByProductId = useStockByProductId(storedLines.map((line) => line.productId));
  // The stock may already include a pending sale, which would make its own lines look short.
  const lines = pendingSale
    ? storedLines
    : storedLines.map((line) => refreshLine(line, stockByProductId[line.productId]));

  function updateLines(buildLines: (lines: SaleDraftLine[]) => SaleDraftLine[]) {
    updateSaleDraft(accountId, (current) =>
      current.pendingSale ? current : { lines: buildLines(current.lines) },
    );
  }

  return {
    lines,
    pendingSale,
    refusalMessage,
    unitCount: sumValues(lines, (line) => line.qty),
    totalCents: sumValues(lines, (line) => line.qty * line.priceCents),
    hasShortage: lines.some((line) => line.qty > line.onHand),
    /** The line moves to the top, where the staff user sees it without scrolling. */
    addUnit: (item: StockItem) =>
      updateLines((current) => {
        const qty = (current.find((line) => isSameSize(line, item))?.qty ?? 0) + 1;
        const otherLines = current.filter((line) => !isSameSize(line, item));
        return [{ ...item, qty: Math.min(qty, MAX_LINE_QTY) }, ...otherLines];
      }),
    setQty: (item: StockItem, qty: number) =>
      updateLines((current) =>
        current
          .map((line) => (isSameSize(line, item) ? { ...line, qty } : line))
          .filter((line) => line.qty > 0),
      ),
    replaceLines: (nextLines: SaleDraftLine[]) => updateLines(() => nextLines),
  };
}
