import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { BookStatusBadge } from "@/components/badges/BookStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { ProductImage } from "@/components/ui/ProductImage";
import { useCart, useCartActions } from "@/hooks/cart";
import { useOwnedMarkMutation, usePupil } from "@/hooks/pupils";
import { useIsLargeText } from "@/theme/fontScale";
import { findLine } from "@/utils/cartLines";
import { formatPrice, joinDetails } from "@/utils/format";

import { buildBookLine } from "./bookLine";

export const BookRow = memo(function BookRow({
  pupilId,
  book,
}: {
  pupilId: string;
  book: Schema<"BookListItem">;
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const pupil = usePupil(pupilId);
  const line = buildBookLine(book, pupilId, pupil?.firstName);
  const isInCart = useCart((cart) => !!findLine(cart.lines, line));
  const { addToCart } = useCartActions();
  const ownedMark = useOwnedMarkMutation(pupilId);
  const status = isInCart ? "inCart" : book.status;

  const details =
    status === "ordered" && book.hasLicence
      ? t(book.isLicencePending ? "licences.pending" : "bookList.licenceReady")
      : joinDetails(formatPrice(book.priceCents), book.hasLicence && t("bookList.withLicence"));

  return (
    <View className="flex-row flex-wrap items-center gap-3 px-3.5 py-3">
      <ProductImage product={{ area: "book", imageId: book.imageId }} />
      <View className="flex-1">
        <AppText variant="strong">{book.name}</AppText>
        <AppText variant="secondary">{details}</AppText>
        {(status === "pending" || status === "owned") && (
          <Checkbox
            label={t("bookList.alreadyHave")}
            accessibilityLabel={t("bookList.alreadyHaveBook", { name: book.name })}
            isChecked={status === "owned"}
            onChange={(isOwned) => ownedMark.mutate({ book, isOwned })}
          />
        )}
      </View>
      <View
        className={
          isLargeText ? "w-full flex-row items-center justify-between" : "items-end gap-1.5"
        }
      >
        <BookStatusBadge status={status} />
        {!isInCart && (
          <Button
            isSmall
            variant={status === "pending" ? "tonal" : "text"}
            icon={status === "pending" ? "add" : undefined}
            label={t(status === "pending" ? "common.add" : "bookList.addAnother")}
            accessibilityLabel={t("common.addItem", { name: book.name })}
            className={status === "pending" ? "" : "px-1"}
            onPress={() => addToCart(line, { isAlreadyHeld: status !== "pending" })}
          />
        )}
      </View>
    </View>
  );
});
