import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { FormScreen } from "@/components/ui/FormScreen";
import { buildNextInputProps, FormTextInput } from "@/components/ui/FormTextInput";
import { SectionHeading } from "@/components/ui/SectionHeading";
import {
  optionalPhoneSchema,
  optionalTextSchema,
  requiredTextSchema,
  translateError,
} from "@/utils/forms";

const addressSchema = z.object({
  line1: requiredTextSchema,
  line2: optionalTextSchema,
  postcode: z
    .string()
    .trim()
    .regex(/^\d{5}$/, translateError("addresses.postcodeInvalid")),
  city: requiredTextSchema,
  province: requiredTextSchema,
  recipientName: optionalTextSchema,
  phone: optionalPhoneSchema,
});

type AddressFormProps = {
  title: string;
  /** The initial values; without it the form is blank. */
  address?: Schema<"Address">;
  onSubmit(address: Schema<"Address">): Promise<unknown>;
};

export function AddressForm({ title, address, onSubmit }: AddressFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: {
      line1: "",
      line2: "",
      postcode: "",
      city: "",
      province: "",
      recipientName: "",
      phone: "",
      ...address,
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("addresses.save")}
      successMessage={t("addresses.saved")}
      onSubmit={onSubmit}
    >
      <SectionHeading title={t("addresses.locationHeading")} />
      <FormTextInput
        control={control}
        name="line1"
        label={t("addresses.line1")}
        autoComplete="address-line1"
        {...buildNextInputProps(form, "line2")}
      />
      <FormTextInput
        control={control}
        name="line2"
        label={t("addresses.line2")}
        autoComplete="address-line2"
        {...buildNextInputProps(form, "postcode")}
      />
      <View className="flex-row gap-3">
        <View className="w-32">
          <FormTextInput
            control={control}
            name="postcode"
            label={t("addresses.postcode")}
            autoComplete="postal-code"
            inputMode="numeric"
            maxLength={5}
            {...buildNextInputProps(form, "city")}
          />
        </View>
        <View className="flex-1">
          <FormTextInput
            control={control}
            name="city"
            label={t("addresses.city")}
            textContentType="addressCity"
            autoComplete={Platform.select({ android: "postal-address-locality" })}
            {...buildNextInputProps(form, "province")}
          />
        </View>
      </View>
      <FormTextInput
        control={control}
        name="province"
        label={t("addresses.province")}
        textContentType="addressState"
        autoComplete={Platform.select({ android: "postal-address-region" })}
        {...buildNextInputProps(form, "recipientName")}
      />
      <SectionHeading title={t("addresses.recipientHeading")} />
      <FormTextInput
        control={control}
        name="recipientName"
        label={t("addresses.recipientName")}
        hint={t("addresses.recipientHint")}
        autoComplete="name"
        autoCapitalize="words"
        {...buildNextInputProps(form, "phone")}
      />
      <FormTextInput
        control={control}
        name="phone"
        label={t("addresses.phone")}
        autoComplete="tel"
        inputMode="tel"
      />
    </FormScreen>
  );
}
