import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import type { ButtonProps } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";

import { ConfirmedButton } from "../common/ConfirmedButton";

/** Wraps its buttons, which grow to fill each line. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** Text that someone wrote, under a label. */
export function Note({ label, text }: { label: string; text: string }) {
  return (
    <View accessible className="rounded-xl bg-canvas px-3 py-2.5">
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

export function BuyerRow({ buyer }: { buyer: Schema<"AdminBuyer"> }) {
  return (
    <ListRow
      leading={<Avatar name={buyer.fullName} />}
      title={buyer.fullName}
      subtitle={[buyer.email, buyer.phone].filter(Boolean).join("\n")}
      onPress={() => router.push(`/admin/people/${buyer.id}`)}
    />
  );
}

type ConfirmedActionProps = Pick<ButtonProps, "label" | "variant" | "className"> & {
  title: string;
  message: string;
  successMessage: string;
  onConfirm(): Promise<unknown>;
};

/** A small ConfirmedButton that takes its texts flat, as one group of a locale file has them. */
export function ConfirmedActionButton({ title, message, ...button }: ConfirmedActionProps) {
  const question = { title, message, isDestructive: button.variant === "danger" };
  return <ConfirmedButton isSmall className="grow" question={question} {...button} />;
}
