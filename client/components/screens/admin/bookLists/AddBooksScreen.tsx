import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useAddBookListEntryMutation, useBookListEntriesQuery } from "@/hooks/adminBookLists";
import { useAdminProductsQuery } from "@/hooks/adminProducts";
import { playTapHaptic } from "@/utils/feedback";
import { formatPrice } from "@/utils/format";
import { navigateBack } from "@/utils/navigation";

import { ProductThumbnail } from "../catalogue/ProductThumbnail";
import { ListControls } from "../common/ListControls";
import { PickRow } from "../common/PickRow";
import { useBookListKey } from "./useBookListKey";

export function AddBooksScreen() {
  const { t } = useTranslation();
  const listKey = useBookListKey();
  const [search, setSearch] = useState("");
  const booksQuery = useAdminProductsQuery({ area: "book", schoolId: listKey.schoolId, search });
  const entries = useBookListEntriesQuery(listKey).data ?? [];
  return (
    <Screen
      title={t("adminCatalogue.bookList.addTo", { yearGroup: listKey.yearGroup })}
      footer={<Button label={t("common.done")} onPress={navigateBack} />}
    >
      <ListControls>
        <SearchInput placeholder={t("adminCatalogue.searchBooks")} onSearch={setSearch} />
      </ListControls>
      <QueryList
        isJoined
        query={booksQuery}
        getKey={(book) => book.id}
        renderItem={(book) => (
          <BookOption
            book={book}
            listKey={listKey}
            isListed={entries.some((entry) => entry.productId === book.id)}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="magnifier"
            title={t("adminCatalogue.bookList.noCandidates.title")}
            message={t("adminCatalogue.bookList.noCandidates.message")}
            action={{
              variant: "tonal",
              label: t("adminCatalogue.product.add"),
              onPress: () => router.push("/admin/products/new"),
            }}
          />
        }
      />
    </Screen>
  );
}

type BookOptionProps = {
  book: Schema<"AdminProduct">;
  listKey: Schema<"BookListKey">;
  isListed: boolean;
};

function BookOption({ book, listKey, isListed }: BookOptionProps) {
  const { t } = useTranslation();
  const addEntry = useAddBookListEntryMutation(listKey);
  return (
    <PickRow
      leading={<ProductThumbnail product={book} />}
      title={book.name}
      subtitle={book.sku ?? formatPrice(book.priceCents)}
      isPicked={isListed || addEntry.isSuccess}
      pickedLabel={t("adminCatalogue.bookList.listed")}
      action={{
        label: t("common.add"),
        accessibilityLabel: t("common.addItem", { name: book.name }),
        isBusy: addEntry.isPending,
        onPress: () =>
          addEntry.mutate({ productId: book.id, required: true }, { onSuccess: playTapHaptic }),
      }}
    />
  );
}
