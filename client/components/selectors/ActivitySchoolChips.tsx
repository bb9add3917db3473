import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui/Chip";
import { useSchoolsQuery } from "@/hooks/schools";

type ActivitySchoolChipsProps = {
  /** Undefined selects every school. */
  selectedId: string | undefined;
  onSelect(schoolId: string | undefined): void;
};

export function ActivitySchoolChips({ selectedId, onSelect }: ActivitySchoolChipsProps) {
  const { t } = useTranslation();
  const schools = useSchoolsQuery().data ?? [];
  return (
    <ChipRow accessibilityLabel={t("activities.school")}>
      {[{ id: undefined, name: t("activities.allSchools") }, ...schools].map(({ id, name }) => (
        <Chip
          key={name}
          label={name}
          isSelected={id === selectedId}
          onSelect={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
