import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { hideSnackbar, useSnackbarStore } from "@/stores/snackbar";

import { AppText } from "./AppText";

const DURATION_MS = 5000;

/** Shows the message of showSnackbar along the bottom edge of its parent. */
export function SnackbarHost() {
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={{
        position: "absolute",
        left: 16,
        right: 16,
        bottom: 12,
        pointerEvents: action ? "auto" : "none",
      }}
    >
      <View
        role="status"
        className="min-h-12 flex-row items-center gap-4 rounded-xl bg-foreground px-4 py-3"
      >
        <AppText variant="secondary" className="flex-1 text-canvas">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            hitSlop={14}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
            className="active:opacity-60"
          >
            <AppText variant="label" className="text-canvas underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
