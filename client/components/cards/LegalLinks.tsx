import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useLegalLinksQuery } from "@/hooks/account";

export function LegalLinks() {
  const { t } = useTranslation();
  const { data } = useLegalLinksQuery();
  const links = [
    { label: t("common.privacyNotice"), url: data?.privacyUrl },
    { label: t("common.termsOfSale"), url: data?.termsUrl },
  ];
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {links.map(
        ({ label, url }) =>
          !!url && (
            <Pressable
              key={label}
              role="link"
              onPress={() => openBrowserAsync(url)}
              className="min-h-11 justify-center active:opacity-60"
            >
              <AppText variant="caption" className="underline">
                {label}
              </AppText>
            </Pressable>
          ),
      )}
    </View>
  );
}
