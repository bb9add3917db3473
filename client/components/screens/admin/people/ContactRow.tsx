import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ROW_CLASSES } from "@/components/ui/ListRow";
import { copyToClipboard } from "@/utils/feedback";

const CHANNELS = {
  email: { icon: "mail-outline", scheme: "mailto" },
  phone: { icon: "call-outline", scheme: "tel" },
} as const;

/** Opens the mail app or the dialler. A device that has none copies the value. */
export function ContactRow({ channel, value }: { channel: keyof typeof CHANNELS; value: string }) {
  const { t } = useTranslation();
  const { icon, scheme } = CHANNELS[channel];
  const url = `${scheme}:${value.replaceAll(" ", "")}`;
  return (
    <Pressable
      role="link"
      aria-label={`${t(`adminSettings.${channel}`)}: ${value}`}
      onPress={() => openURL(url).catch(() => copyToClipboard(value, t("common.copied")))}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <Icon name={icon} color="brand" />
      <AppText className="min-w-0 flex-1 text-brand">{value}</AppText>
    </Pressable>
  );
}
