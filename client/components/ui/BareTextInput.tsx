import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, type Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColorResolver } from "@/theme/palette";

import { IsInsideSheetContext } from "./Sheet";

/** Android draws selectionColor behind the text as given; iOS makes it translucent itself. */
const SELECTION_ALPHA_HEX = Platform.OS === "android" ? "55" : "";

/** An unframed input. Inside a sheet it is the sheet's own, which keeps it above the keyboard. */
export function BareTextInput({ className, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const resolveColor = useColorResolver();
  const Input = use(IsInsideSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={resolveColor("foreground-muted")}
      selectionColor={resolveColor("brand") + SELECTION_ALPHA_HEX}
      cursorColor={resolveColor("brand")}
      selectionHandleColor={resolveColor("brand")}
      className={twMerge(
        "min-w-0 flex-1 self-stretch px-3.5 py-3 font-body text-[16px] text-foreground outline-none",
        className,
      )}
      {...props}
    />
  );
}
