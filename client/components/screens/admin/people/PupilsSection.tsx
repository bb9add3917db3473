import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { FilterChipRow, SelectChip, ToggleChip } from "@/components/ui/FilterChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { useAdminPupilsQuery, type AdminPupilFilter } from "@/hooks/adminPupils";
import { useSchoolOptions, useYearGroupOptions } from "@/hooks/schools";
import { joinDetails } from "@/utils/format";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";
import { PersonRow } from "./PersonRow";

export function PupilsSection() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AdminPupilFilter>({});
  const pupilsQuery = useAdminPupilsQuery(filter);
  const schoolOptions = useSchoolOptions();
  const yearGroupOptions = useYearGroupOptions();
  const updateFilter = (change: AdminPupilFilter) =>
    setFilter((current) => ({ ...current, ...change }));
  return (
    <>
      <ListControls>
        <SearchInput
          placeholder={t("adminPeople.pupils.search")}
          onSearch={(search) => updateFilter({ search })}
        />
        <FilterChipRow>
          <SelectChip
            label={t("adminSettings.school")}
            options={schoolOptions}
            value={filter.schoolId}
            onChange={(schoolId) => updateFilter({ schoolId })}
          />
          <SelectChip
            label={t("adminSettings.yearGroup")}
            options={yearGroupOptions}
            value={filter.yearGroup}
            onChange={(yearGroup) => updateFilter({ yearGroup })}
          />
          <ToggleChip
            label={t("adminPeople.pupils.noParent")}
            isChecked={!!filter.hasNoParent}
            onChange={(hasNoParent) => updateFilter({ hasNoParent })}
          />
          <ToggleChip
            label={t("adminPeople.pupils.left")}
            isChecked={!!filter.hasLeft}
            onChange={(hasLeft) => updateFilter({ hasLeft })}
          />
        </FilterChipRow>
      </ListControls>
      <QueryList
        isJoined
        query={pupilsQuery}
        getKey={(pupil) => pupil.id}
        renderItem={(pupil) => (
          <PersonRow
            person={pupil}
            subtitle={joinDetails(pupil.schoolName, pupil.yearGroup)}
            badge={
              pupil.parents.length === 0 && (
                <Badge tone="warning" label={t("adminPeople.pupils.noParent")} />
              )
            }
            onPress={() => router.push(`/admin/pupils/${pupil.id}`)}
          />
        )}
        empty={Object.values(filter).some(Boolean) ? <NoMatches /> : <NoPupils />}
      />
    </>
  );
}

function NoPupils() {
  const { t } = useTranslation();
  return (
    <>
      <IllustratedMessage
        illustration="backpack"
        title={t("adminPeople.pupils.empty.title")}
        message={t("adminPeople.pupils.empty.message")}
        action={{
          label: t("adminPeople.importFamilies"),
          onPress: () => router.push("/admin/imports/families"),
        }}
      />
      <Button
        variant="text"
        label={t("adminPeople.pupils.add")}
        onPress={() => router.push("/admin/pupils/new")}
      />
    </>
  );
}
