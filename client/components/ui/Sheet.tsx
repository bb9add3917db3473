import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { createContext, useEffect, useEffectEvent, useRef, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export const IsInsideSheetContext = createContext(false);

type SheetProps = PropsWithChildren<{
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set isOpen to false. */
  onClose(): void;
}>;

export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  const handleBackButton = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    modal?.present();
    const backSubscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBackButton(),
    );
    return () => {
      backSubscription.remove();
      // Dismissing a modal that a gesture already dismissed would block its next present().
      const isStillPresented = isPresentedRef.current;
      isPresentedRef.current = false;
      if (isStillPresented) modal?.dismiss();
    };
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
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
