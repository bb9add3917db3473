import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FilterChipRow, SelectChip } from "@/components/ui/FilterChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useBookListEntriesQuery, useCopyBookListMutation } from "@/hooks/adminBookLists";
import { useSchoolOptions, useSchoolYearsQuery, useYearGroupOptions } from "@/hooks/schools";
import { showSnackbar } from "@/stores/snackbar";
import { joinDetails } from "@/utils/format";
import { navigateBack } from "@/utils/navigation";

import { ProductThumbnail } from "../catalogue/ProductThumbnail";
import { ListControls } from "../common/ListControls";
import { buildSchoolYearOptions } from "./bookListText";
import { useBookListKey } from "./useBookListKey";

export function CopyBookListScreen() {
  const { t } = useTranslation();
  const target = useBookListKey();
  const schoolOptions = useSchoolOptions();
  const yearGroupOptions = useYearGroupOptions();
  const schoolYearOptions = buildSchoolYearOptions(useSchoolYearsQuery().data ?? []);
  const [choice, setChoice] = useState<Partial<Schema<"BookListKey">>>({});
  // Most copies take the same year group's list from another school.
  const otherSchoolId = schoolOptions.find(({ value }) => value !== target.schoolId)?.value;
  const source = { ...target, schoolId: otherSchoolId ?? target.schoolId, ...choice };
  const entriesQuery = useBookListEntriesQuery(source);
  const copyList = useCopyBookListMutation(target);

  function finishCopy({ copiedCount, unavailableCount }: Schema<"BookListCopyResult">) {
    showSnackbar({
      message: joinDetails(
        t("adminCatalogue.copy.copied", { count: copiedCount }),
        unavailableCount > 0 && t("adminCatalogue.copy.unavailable", { count: unavailableCount }),
      ),
    });
    navigateBack();
  }

  return (
    <Screen
      title={t("adminCatalogue.copy.title")}
      footer={
        !!entriesQuery.data?.length && (
          <>
            <ErrorBanner error={copyList.error} />
            <Button
              label={t("adminCatalogue.copy.submit", { yearGroup: target.yearGroup })}
              isBusy={copyList.isPending}
              onPress={() => copyList.mutate(source, { onSuccess: finishCopy })}
            />
          </>
        )
      }
    >
      <ListControls>
        <FilterChipRow>
          <SelectChip
            isRequired
            label={t("adminSettings.school")}
            options={schoolOptions}
            value={source.schoolId}
            onChange={(schoolId) => setChoice({ ...choice, schoolId })}
          />
          <SelectChip
            isRequired
            label={t("adminSettings.yearGroup")}
            options={yearGroupOptions}
            value={source.yearGroup}
            onChange={(yearGroup) => setChoice({ ...choice, yearGroup })}
          />
          <SelectChip
            isRequired
            label={t("adminCatalogue.bookList.schoolYear")}
            options={schoolYearOptions}
            value={source.schoolYear}
            onChange={(schoolYear) => setChoice({ ...choice, schoolYear })}
          />
        </FilterChipRow>
      </ListControls>
      <QueryList
        isJoined
        query={entriesQuery}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <ListRow
            leading={<ProductThumbnail product={entry} />}
            title={entry.name}
            subtitle={joinDetails(
              t(`adminCatalogue.bookList.${entry.required ? "required" : "optional"}`),
              entry.archived && t("adminCatalogue.product.archived"),
            )}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="notebook"
            title={t("adminCatalogue.copy.empty.title")}
            message={t("adminCatalogue.copy.empty.message")}
          />
        }
      />
    </Screen>
  );
}
