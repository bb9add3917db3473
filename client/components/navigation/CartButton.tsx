import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useCart } from "@/hooks/cart";
import { sumValues } from "@/utils/collections";

export function CartButton() {
  const { t } = useTranslation();
  const itemCount = useCart((cart) => sumValues(cart.lines, (line) => line.qty));
  return (
    <IconButton
      icon="bag-outline"
      badgeCount={itemCount}
      accessibilityLabel={t("cart.buttonLabel", { count: itemCount })}
      onPress={() => router.push("/cart")}
    />
  );
}
