import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

export function Banner({ message, tone = "neutral", icon = "alert-circle", action }: BannerProps) {
  const { background, color, text } = TONES[tone];

  // A phone's screen reader does not announce the role "alert" when it appears.
  useEffect(() => {
    if (tone === "danger") AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={`min-h-10 flex-row items-center gap-2 rounded-xl px-3 py-2.5 ${background}`}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" className={`flex-1 ${text}`}>
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          hitSlop={12}
          onPress={() => action.onPress()}
          className="max-w-[45%] active:opacity-60"
        >
          <AppText variant="label" className={`underline ${text}`}>
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

/** Shows the message of a failed request or a form's root error, and nothing without one. */
export function ErrorBanner({ error }: { error?: { message?: string } | null }) {
  return error?.message ? <Banner tone="danger" message={error.message} /> : null;
}
