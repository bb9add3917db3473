import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

type SectionHeadingProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

export function SectionHeading({ title, leading, trailing }: SectionHeadingProps) {
  return (
    <View className="mt-1.5 flex-row items-center gap-2">
      {leading}
      <AppText role="heading" variant="section" className="flex-1">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
