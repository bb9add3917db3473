import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { usePupil } from "@/hooks/pupils";
import { formatPrice, getFirstName } from "@/utils/format";

type PupilSectionProps = PropsWithChildren<{
  pupilId: string;
  /** Shown if the pupil is no longer linked. */
  pupilName?: string;
  subtotalCents: number;
}>;

/** One pupil's lines of a cart or an order. */
export function PupilSection({ pupilId, pupilName, subtotalCents, children }: PupilSectionProps) {
  const { t } = useTranslation();
  const pupil = usePupil(pupilId);
  const name = pupil?.firstName ?? (pupilName ? getFirstName(pupilName) : t("common.child"));
  return (
    <>
      <SectionHeading
        title={name}
        leading={<Avatar size="small" name={name} tone={pupil?.tone ?? "neutral"} />}
        trailing={<AppText variant="secondary">{formatPrice(subtotalCents)}</AppText>}
      />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
