import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { Chip, ChipRow } from "@/components/ui/Chip";
import type { Pupil } from "@/hooks/pupils";

export type PupilOption = Pick<Pupil, "id" | "firstName" | "tone">;

type PupilChipsProps = {
  pupils: PupilOption[];
  selectedId: string | undefined;
  onSelect(pupilId: string): void;
};

export function PupilChips({ pupils, selectedId, onSelect }: PupilChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow accessibilityLabel={t("common.child")}>
      {pupils.map((pupil) => (
        <Chip
          key={pupil.id}
          label={pupil.firstName}
          leading={<Avatar size="small" name={pupil.firstName} tone={pupil.tone} />}
          isSelected={pupil.id === selectedId}
          onSelect={() => onSelect(pupil.id)}
        />
      ))}
    </ChipRow>
  );
}
