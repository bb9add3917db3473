import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

type RowContentProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export const ROW_CLASSES = "min-h-[52px] flex-row items-center gap-3 px-3.5 py-3";

export function RowContent({ title, subtitle, leading, trailing }: RowContentProps) {
  return (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing}
    </>
  );
}

/** A row of a RowGroup or a joined list. With onPress it is a button and shows a chevron. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?(): void }) {
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <RowContent {...content} />
      <Icon name="chevron-forward" size={18} color="foreground-muted" />
    </Pressable>
  );
}
