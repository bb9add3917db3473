import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

type CardProps = PropsWithChildren<{ onPress?(): void; className?: string }>;

export function Card({ onPress, className, children }: CardProps) {
  const classes = twMerge("gap-3 rounded-2xl border border-border bg-surface p-4", className);
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${classes} active:opacity-70`}>
      {children}
    </Pressable>
  );
}
