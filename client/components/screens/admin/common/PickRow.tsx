import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";

type PickRowProps = {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  action: ButtonProps;
  /** Replaces the button once the item is picked. */
  pickedLabel: string;
  isPicked: boolean;
};

/** A search result with the button that adds it to the record being edited. */
export function PickRow({ action, pickedLabel, isPicked, ...row }: PickRowProps) {
  return (
    <ListRow
      {...row}
      trailing={
        isPicked ? (
          <Badge tone="brand" icon="checkmark" label={pickedLabel} />
        ) : (
          <Button isSmall variant="tonal" {...action} />
        )
      }
    />
  );
}
