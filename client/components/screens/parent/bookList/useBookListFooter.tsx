import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { useCart, useCartActions } from "@/hooks/cart";
import { usePupil } from "@/hooks/pupils";
import { addLine, findLine, sumLineCents } from "@/utils/cartLines";
import { playTapHaptic } from "@/utils/feedback";
import { formatPrice } from "@/utils/format";

import { buildBookLine } from "./bookLine";

/** The next step: add the required books that are pending, or else go to the cart. */
export function useBookListFooter(pupilId: string, books: Schema<"BookListItem">[]) {
  const { t } = useTranslation();
  const pupil = usePupil(pupilId);
  const cartLines = useCart((cart) => cart.lines);
  const { changeLines } = useCartActions();
  const pendingLines = books
    .filter((book) => book.required && book.status === "pending")
    .map((book) => buildBookLine(book, pupilId, pupil?.firstName))
    .filter((line) => !findLine(cartLines, line));

  if (pendingLines.length > 0) {
    return (
      <Button
        label={t("bookList.addPending", {
          count: pendingLines.length,
          total: formatPrice(sumLineCents(pendingLines)),
        })}
        onPress={() => {
          changeLines((lines) => pendingLines.reduce(addLine, lines));
          playTapHaptic();
        }}
      />
    );
  }
  if (cartLines.length === 0) return null;
  return (
    <Button
      icon="bag-outline"
      label={t("bookList.viewCart", { total: formatPrice(sumLineCents(cartLines)) })}
      onPress={() => router.push("/cart")}
    />
  );
}
