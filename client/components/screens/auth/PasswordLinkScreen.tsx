import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { AppText } from "@/components/ui/AppText";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { FormSkeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { usePasswordLinkQuery, useSetPasswordMutation } from "@/hooks/passwordLinks";
import { useAccountStore } from "@/stores/account";
import { showSnackbar } from "@/stores/snackbar";
import { showServerError } from "@/utils/forms";
import { getStartRoute, openIncomingLink } from "@/utils/navigation";
import { newPasswordSchema } from "@/utils/passwords";

const passwordSchema = z.object({ password: newPasswordSchema });

/** A deep link may leave no history, and the start screen depends on who is signed in by now. */
function openStartScreen() {
  router.dismissTo(getStartRoute());
}

function closeScreen() {
  if (router.canGoBack()) router.back();
  else openStartScreen();
}

/** The target of cabas://password/<token>, whether or not an account is signed in. */
export function PasswordLinkScreen() {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const linkQuery = usePasswordLinkQuery(token);
  return (
    <Screen>
      <View className="mb-3 flex-row items-center gap-2 px-4">
        <AppText role="heading" variant="title" className="flex-1">
          {t("auth.link.title")}
        </AppText>
        <IconButton icon="close" accessibilityLabel={t("common.close")} onPress={closeScreen} />
      </View>
      {linkQuery.error?.isRefusal ? (
        <InvalidLink />
      ) : (
        <QueryView query={linkQuery} skeleton={<PasswordFormSkeleton />}>
          {({ email }) => <PasswordForm key={token} token={token} email={email} />}
        </QueryView>
      )}
    </Screen>
  );
}

function PasswordFormSkeleton() {
  return (
    <>
      <SkeletonBlock className="mb-3 mt-8 h-44 w-44 self-center rounded-full" />
      <SkeletonBlock className="mb-3 h-4 w-2/3 self-center" />
      <FormSkeleton inputCount={1} />
    </>
  );
}

function InvalidLink() {
  const { t } = useTranslation();
  const isSignedIn = useAccountStore((state) => !!state.account);
  const requestLink = () => router.replace("/forgot-password", { withAnchor: true });
  return (
    <ScrollBody>
      <IllustratedMessage
        illustration="padlock"
        title={t("auth.link.invalidTitle")}
        message={t("auth.link.invalidMessage")}
        action={
          isSignedIn
            ? { label: t("auth.link.backToApp"), onPress: closeScreen }
            : { label: t("auth.link.requestNew"), onPress: requestLink }
        }
      />
    </ScrollBody>
  );
}

function PasswordForm({ token, email }: { token: string; email: string }) {
  const { t } = useTranslation();
  const signedInEmail = useAccountStore((state) => state.account?.email);
  const setPassword = useSetPasswordMutation(token);
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: "" } });
  const submit = form.handleSubmit(({ password }) =>
    setPassword.mutate(password, {
      onSuccess: () => showSnackbar({ message: t("auth.link.saved") }),
      onError: (error) => showServerError(form, error),
    }),
  );

  // Leaving from an effect lets the root navigator admit the new role first.
  useEffect(() => {
    if (!setPassword.isSuccess) return;
    openStartScreen();
    openIncomingLink();
  }, [setPassword.isSuccess]);

  return (
    <ScrollBody>
      <IllustratedMessage illustration="padlock" message={t("auth.link.instructions", { email })} />
      {!!signedInEmail && signedInEmail !== email && (
        <Banner tone="warning" message={t("auth.link.replacesAccount", { email: signedInEmail })} />
      )}
      <FormTextInput
        isPassword
        control={form.control}
        name="password"
        label={t("auth.newPassword")}
        hint={t("auth.newPasswordHint")}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={form.formState.errors.root} />
      <Button
        label={t("auth.link.save")}
        className="mt-2"
        isBusy={setPassword.isPending || setPassword.isSuccess}
        onPress={submit}
      />
    </ScrollBody>
  );
}
