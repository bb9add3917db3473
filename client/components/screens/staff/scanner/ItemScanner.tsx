import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { SubjectSheet, useSheetSubject } from "@/components/ui/SubjectSheet";
import { useBarcodeLookupMutation, type StockItem } from "@/hooks/stock";
import { playErrorHaptic, playTapHaptic } from "@/utils/feedback";

import { createRepeatFilter } from "./createRepeatFilter";
import { LinkBarcodeForm } from "./LinkBarcodeForm";
import { Viewfinder } from "./Viewfinder";

type ItemScannerProps = {
  /** Labels that come into view meanwhile are ignored. */
  isPaused: boolean;
  onItem(item: StockItem): void;
};

/** Turns each scan into one stock item, and offers to link a barcode that it does not know. */
export function ItemScanner({ isPaused, onItem }: ItemScannerProps) {
  const { t } = useTranslation();
  const [isNewScan] = useState(createRepeatFilter);
  const [unknownBarcode, setUnknownBarcode] = useState<string>();
  const linkSheet = useSheetSubject<string>();

  function acceptItem(item: StockItem) {
    setUnknownBarcode(undefined);
    playTapHaptic();
    onItem(item);
  }

  const lookupMutation = useBarcodeLookupMutation((barcode, item) => {
    if (item) return acceptItem(item);
    playErrorHaptic();
    setUnknownBarcode(barcode);
  });

  function handleBarcode(barcode: string) {
    // The filter sees paused frames too, so a label that stays in view is not scanned on resuming.
    if (isNewScan(barcode) && !isPaused && !linkSheet.isOpen) lookupMutation.mutate(barcode);
  }

  return (
    <>
      <Viewfinder isPaused={isPaused} onBarcode={handleBarcode} />
      {unknownBarcode !== undefined && (
        <Banner
          tone="warning"
          message={t("stock.barcode.unknown", { barcode: unknownBarcode })}
          action={{ label: t("stock.barcode.link"), onPress: () => linkSheet.open(unknownBarcode) }}
        />
      )}
      <SubjectSheet title={t("stock.barcode.link")} sheet={linkSheet}>
        {(barcode) => (
          <LinkBarcodeForm
            barcode={barcode}
            onLinked={(item) => {
              linkSheet.close();
              acceptItem(item);
            }}
          />
        )}
      </SubjectSheet>
    </>
  );
}
