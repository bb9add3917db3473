import { zodResolver } from "@hookform/resolvers/zod";
import { Image } from "expo-image";
import { router, useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { z } from "zod";

import { LegalLinks } from "@/components/cards/LegalLinks";
import { AppText } from "@/components/ui/AppText";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import {
  buildNextInputProps,
  EMAIL_INPUT_PROPS,
  FormTextInput,
} from "@/components/ui/FormTextInput";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useSignInMutation } from "@/hooks/account";
import { useAccountStore } from "@/stores/account";
import { ILLUSTRATIONS } from "@/theme/illustrations";
import { emailSchema, showServerError } from "@/utils/forms";
import { currentPasswordSchema } from "@/utils/passwords";

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen() {
  const { t } = useTranslation();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const hasExpired = useAccountStore((state) => state.hasExpired);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const signIn = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    // A deep link can supply the email while the screen is already open.
    values: { email, password: "" },
  });
  const submit = form.handleSubmit((values) =>
    signIn.mutate(values, { onError: (error) => showServerError(form, error) }),
  );

  return (
    <Screen>
      <ScrollBody>
        {!isKeyboardVisible && <WelcomeArtwork />}
        <View className="mt-2 flex-row items-center gap-3">
          <Image
            accessibilityLabel=""
            source={require("../../../assets/logo.png")}
            className="h-11 w-11"
          />
          <AppText role="heading" variant="title">
            Cabás
          </AppText>
        </View>
        <AppText className="text-foreground-muted">{t("auth.tagline")}</AppText>
        {hasExpired && (
          <Banner tone="info" icon="time-outline" message={t("auth.sessionExpired")} />
        )}
        <FormTextInput
          control={form.control}
          name="email"
          label={t("common.email")}
          {...EMAIL_INPUT_PROPS}
          // The type that iOS pairs with a saved password.
          textContentType="username"
          {...buildNextInputProps(form, "password")}
        />
        <FormTextInput
          isPassword
          control={form.control}
          name="password"
          label={t("auth.password")}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <ErrorBanner error={form.formState.errors.root} />
        <Button
          label={t("auth.signIn")}
          className="mt-2"
          isBusy={signIn.isPending}
          onPress={submit}
        />
        <Button
          variant="text"
          label={t("auth.forgotPassword")}
          onPress={() =>
            router.push({
              pathname: "/forgot-password",
              params: { email: form.getValues("email") },
            })
          }
        />
        <View className="grow" />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}

function WelcomeArtwork() {
  return (
    <View className="h-56 flex-row items-end justify-center overflow-hidden rounded-3xl bg-artwork pb-2">
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS.notebook}
        className="-mr-14 h-32 w-32 -rotate-6"
      />
      <Image accessibilityLabel="" source={ILLUSTRATIONS.backpack} className="z-10 h-52 w-52" />
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS.pencils}
        className="-ml-14 h-32 w-32 rotate-6"
      />
    </View>
  );
}
