import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";

import { PersonAvatar } from "./PersonAvatar";

type PersonCardProps = PropsWithChildren<{
  person: { id: string; fullName: string };
  badge: ReactNode;
}>;

/** The top of a person's screen. Its children are its rows. */
export function PersonCard({ person, badge, children }: PersonCardProps) {
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 p-3.5">
        <PersonAvatar person={person} />
        <View className="flex-1 items-start gap-1">
          <AppText role="heading" variant="section">
            {person.fullName}
          </AppText>
          {badge}
        </View>
      </View>
      {children}
    </RowGroup>
  );
}
