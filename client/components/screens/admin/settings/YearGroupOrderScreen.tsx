import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { IconButton } from "@/components/ui/IconButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useReorderYearGroupsMutation, useYearGroupsQuery } from "@/hooks/schools";
import { playTapHaptic } from "@/utils/feedback";

import { RecordLoader } from "../common/RecordLoader";

export function YearGroupOrderScreen() {
  const { t } = useTranslation();
  const yearGroupsQuery = useYearGroupsQuery();
  return (
    <RecordLoader
      title={t("adminSettings.yearGroups.reorder")}
      query={yearGroupsQuery}
      skeleton={<RowsSkeleton />}
    >
      {(yearGroups) => <OrderForm initialNames={yearGroups.map(({ name }) => name)} />}
    </RecordLoader>
  );
}

function OrderForm({ initialNames }: { initialNames: string[] }) {
  const { t } = useTranslation();
  const reorder = useReorderYearGroupsMutation();
  const form = useForm({ defaultValues: { names: initialNames } });
  const { value: names, onChange } = useController({ control: form.control, name: "names" }).field;

  function moveName(name: string, newIndex: number) {
    const otherNames = names.filter((other) => other !== name);
    onChange([...otherNames.slice(0, newIndex), name, ...otherNames.slice(newIndex)]);
    playTapHaptic();
  }

  return (
    <FormScreen
      title={t("adminSettings.yearGroups.reorder")}
      form={form}
      submitLabel={t("adminSettings.yearGroups.saveOrder")}
      successMessage={t("common.saved")}
      onSubmit={reorder.mutateAsync}
    >
      <AppText variant="secondary">{t("adminSettings.yearGroups.orderHint")}</AppText>
      <RowGroup>
        {names.map((name, index) => (
          <View key={name} className="min-h-[52px] flex-row items-center pl-3.5 pr-1">
            <AppText variant="strong" className="flex-1">
              {name}
            </AppText>
            {index > 0 && (
              <IconButton
                isPlain
                icon="arrow-up"
                accessibilityLabel={t("adminSettings.yearGroups.moveUp", { name })}
                onPress={() => moveName(name, index - 1)}
              />
            )}
            <View className="w-11">
              {index < names.length - 1 && (
                <IconButton
                  isPlain
                  icon="arrow-down"
                  accessibilityLabel={t("adminSettings.yearGroups.moveDown", { name })}
                  onPress={() => moveName(name, index + 1)}
                />
              )}
            </View>
          </View>
        ))}
      </RowGroup>
    </FormScreen>
  );
}
