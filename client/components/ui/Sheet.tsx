import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { createContext, useEffect, useEffectEvent, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOpenSheetRegistration } from "@/stores/openSheets";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { useSheetModal } from "./useSheetModal";

export const IsInsideSheetContext = createContext(false);

type SheetProps = PropsWithChildren<{
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set isOpen to false. */
  onClose(): void;
  /** Set to false for content with vertical gestures of its own; the handle still drags the sheet. */
  isContentDraggable?: boolean;
}>;

export function Sheet({ title, isOpen, onClose, isContentDraggable = true, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A sheet is drawn above every screen, so it would also cover one that a link opens over its own.
  const isVisible = useIsFocused() && isOpen;
  const modalProps = useSheetModal(isVisible, onClose);
  useOpenSheetRegistration(isVisible);

  const handleBackButton = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isVisible) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBackButton(),
    );
    return () => subscription.remove();
  }, [isVisible]);

  return (
    <BottomSheetModal
      {...modalProps}
      enableContentPanningGesture={isContentDraggable}
      stackBehavior="push"
      topInset={insets.top + 24}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The default makes the whole sheet one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="-mr-2 flex-row items-center">
            <AppText role="heading" variant="section" className="flex-1">
              {title}
            </AppText>
            <IconButton
              isPlain
              icon="close"
              accessibilityLabel={t("common.close")}
              onPress={onClose}
            />
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own parts carry English accessibility labels; the close button replaces them.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-3xl bg-surface" />;
}

function SheetHandle() {
  return <View className="mb-1 mt-2 h-1 w-9 self-center rounded-full bg-border" />;
}
