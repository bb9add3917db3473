import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { IconButton } from "@/components/ui/IconButton";
import { useShareDownloadMutation } from "@/hooks/files";
import { hideSnackbar, showSnackbar } from "@/stores/snackbar";

export function ReceiptButton({ order }: { order: Schema<"Order"> }) {
  const { t } = useTranslation();
  const shareDownload = useShareDownloadMutation();

  function shareReceipt() {
    if (shareDownload.isPending) return;
    showSnackbar({ message: t("orders.preparingReceipt") });
    shareDownload.mutate(
      {
        url: `/orders/${order.id}/receipt`,
        baseName: t("orders.receiptName", { number: order.number }),
        extension: "pdf",
      },
      { onSuccess: hideSnackbar },
    );
  }

  return (
    <IconButton
      icon="receipt-outline"
      accessibilityLabel={t("orders.shareReceipt")}
      onPress={shareReceipt}
    />
  );
}
