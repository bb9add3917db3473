import { Image } from "expo-image";
import { View } from "react-native";

import { ILLUSTRATIONS, type Illustration } from "@/theme/illustrations";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";

type IllustratedMessageProps = {
  illustration: Illustration;
  /** Left out where the screen's own title says it. */
  title?: string;
  message: string;
  action?: ButtonProps;
};

/** A picture, what happened and the next step: an empty, error or offline state, or a form's opening. */
export function IllustratedMessage({
  illustration,
  title,
  message,
  action,
}: IllustratedMessageProps) {
  return (
    <View className="items-center gap-2 px-6 pb-3 pt-8">
      <View className="mb-3 h-44 w-44 items-center justify-center rounded-full bg-artwork">
        <Image accessibilityLabel="" source={ILLUSTRATIONS[illustration]} className="h-36 w-36" />
      </View>
      {!!title && (
        <AppText role="heading" variant="headline" className="text-center">
          {title}
        </AppText>
      )}
      <AppText className="text-center text-foreground-muted">{message}</AppText>
      {action && <Button {...action} className="mt-3 min-w-48" />}
    </View>
  );
}
