import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidatePaths } from "@/api/queryKeys";
import type { Schema } from "@/api/types";
import { CartButton } from "@/components/navigation/CartButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { CardsSkeleton, RowsSkeleton } from "@/components/ui/Skeleton";
import { useBookListQuery, usePupil } from "@/hooks/pupils";

import { BookListSummary } from "./BookListSummary";
import { BookRow } from "./BookRow";
import { OrderedItems } from "./OrderedItems";
import { useBookListFooter } from "./useBookListFooter";

export function BookListScreen() {
  const { t } = useTranslation();
  const { id: pupilId } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const pupil = usePupil(pupilId);
  const booksQuery = useBookListQuery(pupilId);
  const footer = useBookListFooter(pupilId, booksQuery.data ?? []);
  return (
    <Screen
      title={pupil ? t("bookList.title", { name: pupil.firstName }) : t("bookList.genericTitle")}
      actions={<CartButton />}
      footer={footer}
    >
      <QueryView
        query={booksQuery}
        skeleton={
          <>
            <CardsSkeleton count={1} />
            <RowsSkeleton />
          </>
        }
      >
        {(books) => (
          <ScrollBody onRefresh={() => invalidatePaths(queryClient, ["/pupils"])}>
            {pupil && <BookListSummary pupil={pupil} />}
            {books.length === 0 && (
              <IllustratedMessage
                illustration="notebook"
                title={t("bookList.empty.title")}
                message={t("bookList.empty.message")}
              />
            )}
            <BookSection pupilId={pupilId} books={books.filter((book) => book.required)} />
            <BookSection
              title={t("bookList.optional")}
              pupilId={pupilId}
              books={books.filter((book) => !book.required)}
            />
            <OrderedItems pupilId={pupilId} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

type BookSectionProps = { title?: string; pupilId: string; books: Schema<"BookListItem">[] };

function BookSection({ title, pupilId, books }: BookSectionProps) {
  if (books.length === 0) return null;
  return (
    <>
      {title && <SectionHeading title={title} />}
      <RowGroup>
        {books.map((book) => (
          <BookRow key={book.productId} pupilId={pupilId} book={book} />
        ))}
      </RowGroup>
    </>
  );
}
