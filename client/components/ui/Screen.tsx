import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsAnySheetOpen } from "@/stores/openSheets";
import { navigateBack } from "@/utils/navigation";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SnackbarHost } from "./SnackbarHost";

type ScreenProps = PropsWithChildren<{
  /** Without a title there is no header. */
  title?: string;
  /** A tab's first screen has a large title, no back button, and the tab bar below it. */
  isTab?: boolean;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** The main action, pinned to the bottom and kept above the keyboard. */
  footer?: ReactNode;
}>;

export function Screen({ title, isTab = false, actions, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsAnySheetOpen();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: insets.top + 8, paddingBottom: footer ? 0 : bottomInset }}
    >
      {title !== undefined && <ScreenHeader title={title} isTab={isTab} actions={actions} />}
      <View className="flex-1">
        {children}
        {isFocused && !isSheetOpen && <SnackbarHost edge="bottom" />}
      </View>
      {!!footer && (
        <KeyboardStickyView enabled={!isTab} offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

function ScreenHeader({ title, isTab, actions }: Pick<ScreenProps, "title" | "isTab" | "actions">) {
  const { t } = useTranslation();
  return (
    <View className="mb-3 min-h-11 flex-row items-center gap-2 px-4">
      {!isTab && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t("common.back")}
          onPress={navigateBack}
        />
      )}
      <AppText
        role="heading"
        variant={isTab ? "title" : "section"}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className={isTab ? "flex-1" : "flex-1 text-center"}
      >
        {title}
      </AppText>
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
