import Ionicons from "@expo/vector-icons/Ionicons";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { RowContent } from "@/components/ui/ListRow";
import { useServices } from "@/services/ServicesContext";

import { useCameraState } from "./useCameraState";

const NOTICE_TILES = {
  undetermined: { icon: "barcode-outline", tone: "brand" },
  denied: { icon: "lock-closed-outline", tone: "warning" },
  unavailable: { icon: "videocam-off-outline", tone: "neutral" },
} as const;

type ViewfinderProps = { isPaused: boolean; onBarcode(barcode: string): void };

/** The camera's picture, or why there is none. Its colours are fixed, since they lie over that picture. */
export function Viewfinder({ isPaused, onBarcode }: ViewfinderProps) {
  const { t } = useTranslation();
  const { barcodeScanner } = useServices();
  const { state, startCamera, markUnavailable } = useCameraState();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (state !== "granted" && state !== "checking") {
    return (
      <Card className="p-3.5">
        <View className="flex-row items-center gap-3">
          <RowContent
            leading={<IconTile {...NOTICE_TILES[state]} />}
            title={t(`stock.camera.${state}.title`)}
            subtitle={t(`stock.camera.${state}.message`)}
          />
        </View>
        <Button
          variant="tonal"
          label={t(`stock.camera.${state}.action`)}
          onPress={state === "denied" ? barcodeScanner.openSettings : startCamera}
        />
      </Card>
    );
  }
  return (
    <View className="h-44 overflow-hidden rounded-2xl border border-border bg-neutral-900">
      {state === "granted" && isFocused && (
        <barcodeScanner.Preview
          isTorchOn={isTorchOn}
          onBarcode={onBarcode}
          onUnavailable={markUnavailable}
        />
      )}
      <View className="absolute inset-0 items-center justify-center gap-2">
        <View
          className={`h-24 w-52 rounded-2xl border-2 ${isPaused ? "border-neutral-500" : "border-amber-400"}`}
        />
        <View className="rounded-full bg-neutral-900/80 px-3 py-0.5">
          <AppText maxFontSizeMultiplier={1.3} variant="secondary" className="text-white">
            {t(isPaused ? "stock.camera.paused" : "stock.camera.hint")}
          </AppText>
        </View>
      </View>
      <Pressable
        role="switch"
        aria-label={t("stock.camera.torch")}
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        className="absolute right-2 top-2 h-11 w-11 items-center justify-center rounded-full bg-neutral-900/80 active:opacity-60"
      >
        <Ionicons
          aria-hidden
          name={isTorchOn ? "flash" : "flash-outline"}
          size={20}
          color="white"
        />
      </Pressable>
    </View>
  );
}
