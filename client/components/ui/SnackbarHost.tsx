import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideSnackbar, useSnackbarStore, type Snackbar } from "@/stores/snackbar";

import { AppText } from "./AppText";

/** Shows the message of showSnackbar along an edge of its parent, clear of the keyboard. */
export function SnackbarHost({ edge }: { edge: "top" | "bottom" }) {
  const insets = useSafeAreaInsets();
  const { snackbar, expiresAt } = useSnackbarStore();

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [snackbar, expiresAt]);

  if (!snackbar) return null;
  const isAtTop = edge === "top";
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={{
        position: "absolute",
        left: 16,
        right: 16,
        ...(isAtTop ? { top: insets.top + 8 } : { bottom: 12 }),
        pointerEvents: snackbar.action ? "auto" : "none",
      }}
    >
      <Animated.View entering={(isAtTop ? FadeInUp : FadeInDown).duration(180)}>
        <SnackbarContent {...snackbar} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

function SnackbarContent({ message, action }: Snackbar) {
  return (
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
  );
}
