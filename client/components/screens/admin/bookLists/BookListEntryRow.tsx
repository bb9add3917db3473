import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Checkbox } from "@/components/ui/Checkbox";
import { IconButton } from "@/components/ui/IconButton";
import { ROW_CLASSES } from "@/components/ui/ListRow";
import { useSetEntryRequiredMutation } from "@/hooks/adminBookLists";
import { formatPrice, joinDetails } from "@/utils/format";

import { ProductThumbnail } from "../catalogue/ProductThumbnail";

type BookListEntryRowProps = {
  entry: Schema<"BookListEntryDetail">;
  isEditable: boolean;
  onRemove(): void;
};

export function BookListEntryRow({ entry, isEditable, onRemove }: BookListEntryRowProps) {
  const { t } = useTranslation();
  const setRequired = useSetEntryRequiredMutation(entry.id);
  const requiredLabel = t("adminCatalogue.bookList.required");
  return (
    <View className={`${ROW_CLASSES} pr-1`}>
      <ProductThumbnail product={entry} />
      <View className="flex-1">
        <AppText variant="strong">{entry.name}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <AppText variant="secondary">
            {joinDetails(
              formatPrice(entry.priceCents),
              !isEditable && entry.required && requiredLabel,
            )}
          </AppText>
          {isEditable && (
            <Checkbox
              label={requiredLabel}
              accessibilityLabel={`${requiredLabel}: ${entry.name}`}
              isChecked={setRequired.isPending ? setRequired.variables : entry.required}
              onChange={setRequired.mutate}
            />
          )}
          {entry.archived && <Badge tone="warning" label={t("adminCatalogue.product.archived")} />}
        </View>
      </View>
      {isEditable && (
        <IconButton
          isPlain
          icon="trash-outline"
          accessibilityLabel={t("common.removeItem", { name: entry.name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}
