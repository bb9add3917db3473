import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

export type InputFrameProps = { label: string; hint?: string; errorMessage?: string };

export function getInputBoxClasses(hasError: boolean, isFocused = false) {
  const border = hasError ? "border-danger" : isFocused ? "border-brand" : "border-border";
  return `min-h-[50px] flex-row items-center rounded-xl border bg-surface ${border}`;
}

/** The label above a control, and its error or hint below. */
export function InputFrame({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<Partial<InputFrameProps>>) {
  return (
    <View className="gap-1.5">
      {!!label && <AppText variant="label">{label}</AppText>}
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="secondary" className="text-danger">
          {errorMessage}
        </AppText>
      ) : (
        !!hint && <AppText variant="secondary">{hint}</AppText>
      )}
    </View>
  );
}
