import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { FilterChipRow, SelectChip } from "@/components/ui/FilterChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { QueryView } from "@/components/ui/QueryView";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useBookListOverviewsQuery } from "@/hooks/adminBookLists";
import { useSchoolOptions, useSchoolsQuery, useSchoolYearsQuery } from "@/hooks/schools";
import { formatPrice } from "@/utils/format";

import { buildSchoolYearOptions, describeBookCounts } from "../bookLists/bookListText";
import { ListControls } from "../common/ListControls";

export function BookListsSection() {
  const { t } = useTranslation();
  const schoolsQuery = useSchoolsQuery();
  const yearsQuery = useSchoolYearsQuery();
  const schoolOptions = useSchoolOptions();
  const [chosenSchoolId, setChosenSchoolId] = useState<string>();
  const [chosenYear, setChosenYear] = useState<number>();

  const years = yearsQuery.data ?? [];
  const schoolYear = chosenYear ?? years.find((year) => year.status === "current")?.startYear;
  const schoolId = chosenSchoolId ?? schoolOptions[0]?.value;

  if (!schoolId || !schoolYear) {
    return (
      <QueryView<unknown>
        query={yearsQuery.data ? schoolsQuery : yearsQuery}
        skeleton={<RowsSkeleton />}
      >
        {() => (
          <IllustratedMessage
            illustration="notebook"
            title={t("adminSettings.schools.empty.title")}
            message={t("adminCatalogue.bookList.needsSchool")}
            action={{
              label: t("adminSettings.schools.add"),
              onPress: () => router.push("/admin/schools/new"),
            }}
          />
        )}
      </QueryView>
    );
  }
  return (
    <>
      <ListControls>
        <FilterChipRow>
          <SelectChip
            isRequired
            label={t("adminSettings.school")}
            options={schoolOptions}
            value={schoolId}
            onChange={setChosenSchoolId}
          />
          <SelectChip
            isRequired
            label={t("adminCatalogue.bookList.schoolYear")}
            options={buildSchoolYearOptions(years)}
            value={schoolYear}
            onChange={setChosenYear}
          />
        </FilterChipRow>
      </ListControls>
      <YearGroupLists schoolId={schoolId} schoolYear={schoolYear} />
    </>
  );
}

function YearGroupLists({ schoolId, schoolYear }: { schoolId: string; schoolYear: number }) {
  const { t } = useTranslation();
  const overviewsQuery = useBookListOverviewsQuery({ schoolId, schoolYear });
  return (
    <QueryList
      isJoined
      query={overviewsQuery}
      getKey={(overview) => overview.yearGroup}
      renderItem={({ yearGroup, requiredCount, optionalCount, requiredCents }) => (
        <ListRow
          title={yearGroup}
          subtitle={describeBookCounts(requiredCount, optionalCount)}
          trailing={
            requiredCount > 0 && <AppText variant="price">{formatPrice(requiredCents)}</AppText>
          }
          onPress={() =>
            router.push({
              pathname: "/admin/book-list",
              params: { schoolId, schoolYear, yearGroup },
            })
          }
        />
      )}
      empty={
        <IllustratedMessage
          illustration="notebook"
          title={t("adminSettings.yearGroups.empty.title")}
          message={t("adminSettings.yearGroups.empty.message")}
          action={{
            label: t("adminSettings.yearGroups.add"),
            onPress: () => router.push("/admin/year-groups/edit"),
          }}
        />
      }
    />
  );
}
