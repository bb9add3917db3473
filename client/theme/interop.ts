import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Image } from "expo-image";
import { cssInterop } from "nativewind";

// Third-party components ignore className until they are registered.
cssInterop(Image, { className: "style" });
cssInterop(BottomSheetTextInput, { className: "style" });
