import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import {
  useAddBookListEntryMutation,
  useBookListEntriesQuery,
  useRemoveBookListEntryMutation,
} from "@/hooks/adminBookLists";
import { useSchoolsQuery, useSchoolYearsQuery } from "@/hooks/schools";
import { showSnackbar } from "@/stores/snackbar";
import { sumValues } from "@/utils/collections";
import { formatPrice, formatSchoolYear, joinDetails } from "@/utils/format";

import { BookListEntryRow } from "./BookListEntryRow";
import { describeBookCounts } from "./bookListText";
import { useBookListKey } from "./useBookListKey";

type Entry = Schema<"BookListEntryDetail">;

export function BookListEditorScreen() {
  const { t } = useTranslation();
  const listKey = useBookListKey();
  const entriesQuery = useBookListEntriesQuery(listKey);
  const addEntry = useAddBookListEntryMutation(listKey);
  const removeEntry = useRemoveBookListEntryMutation();
  const yearStatus = useSchoolYearsQuery().data?.find(
    (year) => year.startYear === listKey.schoolYear,
  )?.status;
  const isEditable = entriesQuery.data !== undefined && yearStatus !== "past";
  const openCopy = () => router.push({ pathname: "/admin/book-list/copy", params: listKey });

  function removeWithUndo({ id, name, productId, required }: Entry) {
    const undo = {
      label: t("common.undo"),
      onPress: () => addEntry.mutate({ productId, required }),
    };
    removeEntry.mutate(id, {
      onSuccess: () =>
        showSnackbar({ message: t("adminCatalogue.bookList.removed", { name }), action: undo }),
    });
  }

  return (
    <Screen
      title={listKey.yearGroup}
      actions={
        isEditable && (
          <IconButton
            icon="copy-outline"
            accessibilityLabel={t("adminCatalogue.copy.title")}
            onPress={openCopy}
          />
        )
      }
      footer={
        isEditable && (
          <Button
            icon="add"
            label={t("adminCatalogue.bookList.addBooks")}
            onPress={() => router.push({ pathname: "/admin/book-list/add", params: listKey })}
          />
        )
      }
    >
      <QueryList
        isJoined
        query={entriesQuery}
        header={
          <>
            <ListSummary listKey={listKey} entries={entriesQuery.data ?? []} />
            {yearStatus && yearStatus !== "current" && (
              <Banner tone="info" message={t(`adminCatalogue.bookList.yearNotice.${yearStatus}`)} />
            )}
          </>
        }
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <BookListEntryRow
            entry={entry}
            isEditable={isEditable}
            onRemove={() => removeWithUndo(entry)}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="notebook"
            title={t("adminCatalogue.bookList.noBooks")}
            message={isEditable ? t("adminCatalogue.bookList.emptyMessage") : ""}
            action={
              isEditable
                ? { variant: "tonal", label: t("adminCatalogue.copy.title"), onPress: openCopy }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}

function ListSummary({ listKey, entries }: { listKey: Schema<"BookListKey">; entries: Entry[] }) {
  const school = useSchoolsQuery().data?.find(({ id }) => id === listKey.schoolId);
  const onSaleEntries = entries.filter((entry) => !entry.archived);
  const requiredEntries = onSaleEntries.filter((entry) => entry.required);
  const requiredCount = requiredEntries.length;
  return (
    <RowGroup>
      <ListRow
        title={joinDetails(school?.name, formatSchoolYear(listKey.schoolYear))}
        subtitle={describeBookCounts(requiredCount, onSaleEntries.length - requiredCount)}
        trailing={
          requiredCount > 0 && (
            <AppText variant="price">
              {formatPrice(sumValues(requiredEntries, (entry) => entry.priceCents))}
            </AppText>
          )
        }
      />
    </RowGroup>
  );
}
