import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";

import { useLinePicker } from "./useLinePicker";

/** The pinned "Return/exchange" button. If one reason rules out every line, it shows that reason. */
export function ReturnFooter({ order }: { order: Schema<"Order"> }) {
  const { t } = useTranslation();
  const getDisabledReason = (line: Schema<"OrderLine">) => line.returnOptions.returnDisabledReason;
  const picker = useLinePicker(order, "/returns/new", getDisabledReason);
  const reasons = new Set(
    order.lines.filter((line) => line.lineStatus !== "cancelled").map(getDisabledReason),
  );
  const commonReason = reasons.size === 1 ? [...reasons][0] : undefined;
  return (
    <>
      <Button label={t("returns.start")} isDisabled={!!commonReason} onPress={picker.chooseLine} />
      {!!commonReason && (
        <AppText variant="caption" className="text-center">
          {commonReason}
        </AppText>
      )}
      {picker.sheet}
    </>
  );
}
